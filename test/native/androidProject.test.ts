import { basename, dirname, parse } from 'node:path';
import { name as appName } from '../../app.json';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { colors } from '../../src/shared/theme/tokens';
import { findFiles, findNativeLibraryFiles, readText, readXml } from './projectHelpers';

const SOURCE_DIRECTORY = 'android/app/src';
const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/main/res`;

const { application } = readXml(`${SOURCE_DIRECTORY}/main/AndroidManifest.xml`).manifest;
const buildScript = readText('android/app/build.gradle');
const mainActivity = readText(`${SOURCE_DIRECTORY}/main/java/app/snipwell/MainActivity.kt`);

function getValuesByName(elements) {
  return Object.fromEntries(elements.map(element => [element.name, element['#text']]));
}

describe('permissions', () => {
  const libraryManifestPaths = findNativeLibraryFiles(/src.main.AndroidManifest\w*\.xml$/);

  function listPermissionElements(manifestPath: string) {
    const { manifest } = readXml(manifestPath);
    return [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])];
  }

  /** Applies the manifest merger's rule: in ascending priority, each manifest adds or removes permissions. */
  function mergePermissions(sourceSetNames: string[]) {
    const appManifestPaths = sourceSetNames.map(name => `${SOURCE_DIRECTORY}/${name}/AndroidManifest.xml`);
    const permissions = new Set();
    for (const element of [...libraryManifestPaths, ...appManifestPaths].flatMap(listPermissionElements)) {
      if (element['tools:node'] === 'remove') {
        permissions.delete(element['android:name']);
      } else {
        permissions.add(element['android:name']);
      }
    }
    return [...permissions];
  }

  it('finds one permission in the installed libraries', () => {
    expect(mergePermissions([])).toEqual(['android.permission.WRITE_EXTERNAL_STORAGE']);
  });

  it('leaves no permission in a release build', () => {
    expect(mergePermissions(['main', 'release'])).toEqual([]);
  });

  it.each(['debug', 'debugOptimized'])('lets a %s build reach Metro', buildType => {
    expect(mergePermissions(['main', buildType])).toEqual(['android.permission.INTERNET']);
  });

  it('removes the read permission that WRITE_EXTERNAL_STORAGE implies', () => {
    expect(listPermissionElements(`${SOURCE_DIRECTORY}/main/AndroidManifest.xml`)).toContainEqual({
      'android:name': 'android.permission.READ_EXTERNAL_STORAGE',
      'tools:node': 'remove',
    });
  });
});

describe('backup', () => {
  const rulesPath = `${RESOURCE_DIRECTORY}/${application['android:dataExtractionRules'].slice(1)}.xml`;
  const rules = readXml(rulesPath)['data-extraction-rules'];

  it('is off before Android 12', () => {
    expect(application['android:allowBackup']).toBe('false');
  });

  it('keeps the files directory out of the cloud', () => {
    expect(rules['cloud-backup'].exclude).toContainEqual({ domain: 'file', path: '.' });
  });

  it('lets a device transfer carry the files directory', () => {
    expect(rules['device-transfer']).toEqual({ include: [{ domain: 'file', path: '.' }] });
  });
});

describe('MainActivity', () => {
  it('starts the component that index.js registers', () => {
    expect(mainActivity).toContain(`getMainComponentName(): String = "${appName}"`);
  });

  it('sets the fragment factory before Android restores fragments', () => {
    expect(mainActivity).toMatch(/fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/);
  });

  it('allows every orientation', () => {
    expect(application.activity).not.toHaveProperty(['android:screenOrientation']);
  });

  it('is not recreated by a rotation', () => {
    expect(application.activity['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['orientation', 'screenLayout', 'screenSize', 'smallestScreenSize']),
    );
  });

  it('is edge-to-edge on every Android version', () => {
    expect(readText('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
  });
});

describe('resources', () => {
  function listDefinedResources(path: string) {
    const [type] = basename(dirname(path)).split('-');
    if (type !== 'values') {
      return [`@${type}/${parse(path).name}`];
    }
    return Object.entries(readXml(path).resources).flatMap(([elementName, elements]) =>
      [elements].flat().map(element => `@${elementName}/${element.name}`),
    );
  }

  it('defines every resource that is referred to', () => {
    const definedResources = findFiles(RESOURCE_DIRECTORY, /\.(xml|png)$/).flatMap(listDefinedResources);
    const xmlContent = JSON.stringify(findFiles(SOURCE_DIRECTORY, /\.xml$/).map(readXml));

    // AppCompat defines the names that start with abc_.
    expect(definedResources).toEqual(expect.arrayContaining(xmlContent.match(/@\w+\/(?!abc_)\w+/g)));
  });

  it("uses the app's colors", () => {
    expect(getValuesByName(readXml(`${RESOURCE_DIRECTORY}/values/colors.xml`).resources.color)).toEqual({
      app_accent: DEFAULT_SETTINGS.accentColor,
      app_background: colors.background,
    });
  });

  it('derives both themes from the dark AppCompat theme', () => {
    expect(readXml(`${RESOURCE_DIRECTORY}/values/styles.xml`).resources.style).toMatchObject([
      { name: 'AppTheme', parent: 'Theme.AppCompat.NoActionBar' },
      { name: 'LaunchTheme', parent: 'AppTheme' },
    ]);
  });
});

describe('build.gradle', () => {
  it('sets the application id', () => {
    expect(buildScript).toContain('applicationId "app.snipwell"');
  });

  it('has no version literal', () => {
    expect(buildScript).not.toMatch(/version(Code|Name)[ =]+["'\d]/);
  });

  it('signs each build type with its own key', () => {
    const assignments = buildScript.matchAll(/(\w+) \{\s+signingConfig (.+)/g);

    expect(Array.from(assignments, match => match.slice(1))).toEqual([
      ['debug', 'signingConfigs.debug'],
      ['release', 'signingConfigs.release'],
    ]);
  });

  it('packages the assets directory, which holds the fonts', () => {
    expect(buildScript).toContain('assets.srcDir "../../assets"');
  });
});
