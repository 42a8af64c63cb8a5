import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const HERMESC_PATHS_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

const reactNativeManifestPath = require.resolve('react-native/package.json');

/** Resolves the compiler through React Native, so that its bytecode version is the one that the app runs. */
function resolveHermescPath(): string {
  const relativePath = HERMESC_PATHS_BY_HOST[process.platform];
  if (!relativePath) {
    throw new Error(`React Native ships no hermesc for process.platform "${process.platform}"`);
  }
  return join(dirname(createRequire(reactNativeManifestPath).resolve('hermes-compiler/package.json')), relativePath);
}

function formatFileSize(path: string): string {
  return `${(statSync(path).size / 1_000_000).toFixed(2)} MB`;
}

function buildBundle(platform: 'android' | 'ios'): void {
  const outputDirectory = join('build', platform);
  const bundlePath = join(outputDirectory, 'index.bundle');
  const bytecodePath = join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, { recursive: true });

  // The native release builds do not minify either, because hermesc optimizes the bundle.
  const metroArguments = [
    join(dirname(reactNativeManifestPath), 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${outputDirectory}`,
  ];
  execFileSync(process.execPath, metroArguments, { stdio: 'inherit' });

  const hermescArguments = ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath];
  execFileSync(resolveHermescPath(), hermescArguments, { stdio: 'inherit' });

  console.log(`${platform}: JavaScript ${formatFileSize(bundlePath)}, Hermes bytecode ${formatFileSize(bytecodePath)}`);
}

buildBundle('android');
buildBundle('ios');
