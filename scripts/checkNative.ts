/** Runs every check of the phone builds that needs neither the Android SDK nor Xcode. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findDevModules } from './findDevModules';

const PLATFORMS = ['android', 'ios'] as const;
type PlatformName = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  project: Record<PlatformName, object | null>;
  dependencies: Record<string, { platforms: Record<PlatformName, object | null> }>;
}

const API_URL = 'https://api.dutybook.example';
const ANDROID_ONLY_LIBRARY = 'react-native-vision-camera-barcode-scanner';
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Runs React Native's CLI with `args` and returns its standard output. Throws when it fails. */
function runReactNative(args: string[]): string {
  return execFileSync('npx', ['react-native', ...args], {
    encoding: 'utf8',
    env: { ...process.env, DUTYBOOK_API_URL: API_URL },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function checkReleaseBundle(platform: PlatformName, outputDirectory: string): void {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${path.join(outputDirectory, `${platform}-assets`)}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const devModules = findDevModules(sources, process.cwd());
  assert(devModules.length === 0, `The ${platform} bundle contains ${devModules.join(', ')}`);
  assert(
    readFileSync(bundlePath, 'utf8').includes(API_URL),
    `The ${platform} bundle does not contain DUTYBOOK_API_URL (${API_URL})`,
  );

  execFileSync(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  const sizeMb = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sources.length} modules, none from dev/, ${sizeMb} MB of bytecode`);
}

function checkAutolinking(): void {
  const { project, dependencies } = JSON.parse(runReactNative(['config'])) as AutolinkingConfig;
  for (const platform of PLATFORMS) {
    assert(project[platform], `react-native config found no ${platform} project`);
  }
  for (const [name, { platforms }] of Object.entries(dependencies)) {
    const linkedPlatforms = PLATFORMS.filter((platform) => platforms[platform]);
    const expectedPlatforms = name === ANDROID_ONLY_LIBRARY ? ['android'] : PLATFORMS;
    assert.deepEqual(
      linkedPlatforms,
      expectedPlatforms,
      `${name} links on [${linkedPlatforms.join()}]`,
    );
  }
  console.log(`autolinking: ${Object.keys(dependencies).length} libraries`);
}

function checkCodegen(outputDirectory: string): void {
  runReactNative(['codegen', '--platform=all', `--outputPath=${outputDirectory}`]);
  console.log('codegen: done');
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'dutybook-native-'));
try {
  checkAutolinking();
  checkCodegen(outputDirectory);
  for (const platform of PLATFORMS) {
    checkReleaseBundle(platform, outputDirectory);
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
