import { existsSync, readdirSync } from 'node:fs';
import { XcodeProject } from '@bacons/xcode';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { colors } from '../../src/shared/theme/tokens';
import { findFiles, findNativeLibraryFiles, readPlist, readText, readXml } from './projectHelpers';

const infoPlist = readPlist('ios/Snipwell/Info.plist');
const project = XcodeProject.open('ios/Snipwell.xcodeproj/project.pbxproj').rootObject;
const target = project.getMainAppTarget('ios');

function listBuildPhasePaths(buildPhase) {
  return buildPhase.props.files.map(file => file.props.fileRef.getRealPath());
}

function listConfigurations(projectOrTarget) {
  return projectOrTarget.props.buildConfigurationList.props.buildConfigurations.map(({ props }) => props);
}

describe('the Xcode project', () => {
  const resourcePaths = listBuildPhasePaths(target.getResourcesBuildPhase());

  it('builds app.snipwell for iPhone and iPad', () => {
    const buildSettings = { PRODUCT_BUNDLE_IDENTIFIER: 'app.snipwell', TARGETED_DEVICE_FAMILY: '1,2' };

    expect(listConfigurations(target)).toMatchObject([{ buildSettings }, { buildSettings }]);
  });

  it('compiles every Swift file', () => {
    expect(listBuildPhasePaths(target.getSourcesBuildPhase()).sort()).toEqual(
      findFiles('ios/Snipwell', /\.swift$/).sort(),
    );
  });

  it('copies only resources that exist', () => {
    expect(resourcePaths.filter(path => !existsSync(path))).toEqual([]);
  });

  it('copies every font', () => {
    expect(resourcePaths).toEqual(expect.arrayContaining(findFiles('assets/fonts', /\.ttf$/)));
  });

  it('copies the privacy manifest', () => {
    expect(resourcePaths).toContain('ios/Snipwell/PrivacyInfo.xcprivacy');
  });
});

describe('the version', () => {
  it("is package.json's in both configurations", () => {
    const baseConfigurations = listConfigurations(project).map(configuration =>
      readText(configuration.baseConfigurationReference.getRealPath()),
    );

    expect(baseConfigurations.map(text => text.match(/^MARKETING_VERSION = (.+)$/m)[1])).toEqual([version, version]);
  });

  it('is not overridden in the Xcode project', () => {
    expect(readText('ios/Snipwell.xcodeproj/project.pbxproj')).not.toMatch(/MARKETING_VERSION|CURRENT_PROJECT_VERSION/);
  });
});

describe('Info.plist', () => {
  it('registers every font', () => {
    expect(infoPlist.UIAppFonts).toEqual(readdirSync('assets/fonts').filter(name => name.endsWith('.ttf')));
  });

  it('allows every orientation', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]);
  });

  it('forces the dark appearance', () => {
    expect(infoPlist).toMatchObject({ UIUserInterfaceStyle: 'Dark', UIStatusBarStyle: 'UIStatusBarStyleLightContent' });
  });

  it('declares English and Simplified Chinese', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(['en', 'zh-Hans']);
  });

  it('has only the purpose string that the linked Photos framework requires', () => {
    expect(Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'))).toEqual([
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('adopts the scene life cycle', () => {
    expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' }],
    });
  });
});

describe('the launch', () => {
  it('starts the component that index.js registers', () => {
    expect(readText('ios/Snipwell/SceneDelegate.swift')).toContain(`withModuleName: "${appName}"`);
  });

  it('shows the mark on the background color', () => {
    const { view } = readXml('ios/Snipwell/LaunchScreen.storyboard').document.scenes.scene.objects.viewController;

    expect(view).toMatchObject({
      color: [{ key: 'backgroundColor', name: 'AppBackground' }],
      subviews: { imageView: { image: 'LaunchMark' } },
    });
  });

  it("has the app's background color", () => {
    const colorSet = JSON.parse(readText('ios/Snipwell/Images.xcassets/AppBackground.colorset/Contents.json'));
    const { red, green, blue } = colorSet.colors[0].color.components;

    expect(`#${red}${green}${blue}`.replaceAll('0x', '').toLowerCase()).toBe(colors.background);
  });
});

describe('privacy manifests', () => {
  const manifestPaths = ['ios/Snipwell/PrivacyInfo.xcprivacy', ...findNativeLibraryFiles(/\.xcprivacy$/)];

  it.each(manifestPaths)('%s declares no collection and no tracking', path => {
    expect(readPlist(path)).toMatchObject({ NSPrivacyCollectedDataTypes: [], NSPrivacyTracking: false });
  });
});
