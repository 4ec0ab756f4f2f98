/** Renders the app icons and the launch screen of both platforms from the brand SVG. */
import { execFileSync } from 'node:child_process';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';

const LOGO_PATH = 'src/assets/brand/shield.svg';
const BRAND_COLOR = '#1C6CA9';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const IOS_ICON_PATH = 'ios/Dutybook/Images.xcassets/AppIcon.appiconset/AppIcon.png';

const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_ICON_SIZE_PX = 1024;
const LEGACY_ICON_SIZE_DP = 48;
const ADAPTIVE_LAYER_SIZE_DP = 108;
const ADAPTIVE_VISIBLE_SIZE_DP = 72;
/** The logo's height as a fraction of the visible icon. */
const LOGO_RATIO = 0.64;

/** Centers the logo on a square of `sizePx` whose background is the SVG markup `background`. */
async function renderIcon(sizePx: number, logoRatio: number, background: string): Promise<Buffer> {
  const canvas = `<svg width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100">${background}</svg>`;
  // An even size keeps the logo centered on whole pixels.
  const logoSizePx = 2 * Math.round((sizePx * logoRatio) / 2);
  const logo = await sharp(LOGO_PATH).resize(logoSizePx).toBuffer();
  return sharp(Buffer.from(canvas))
    .composite([{ input: logo }])
    .toBuffer();
}

async function writeAndroidIcons(density: string, scale: number): Promise<void> {
  const outputDirectory = path.join(ANDROID_RESOURCE_DIRECTORY, `mipmap-${density}`);
  await mkdir(outputDirectory, { recursive: true });

  const circle = `<circle cx="50" cy="50" r="48" fill="${BRAND_COLOR}"/>`;
  const legacyIcon = await renderIcon(LEGACY_ICON_SIZE_DP * scale, LOGO_RATIO, circle);
  await sharp(legacyIcon).toFile(path.join(outputDirectory, 'ic_launcher.png'));

  const layerRatio = (LOGO_RATIO * ADAPTIVE_VISIBLE_SIZE_DP) / ADAPTIVE_LAYER_SIZE_DP;
  const foreground = await renderIcon(ADAPTIVE_LAYER_SIZE_DP * scale, layerRatio, '');
  await sharp(foreground).toFile(path.join(outputDirectory, 'ic_launcher_foreground.png'));
}

async function writeIosIcon(): Promise<void> {
  const square = `<rect width="100" height="100" fill="${BRAND_COLOR}"/>`;
  const icon = await renderIcon(IOS_ICON_SIZE_PX, LOGO_RATIO, square);
  // App Store Connect refuses an icon with an alpha channel.
  await sharp(icon).removeAlpha().toFile(IOS_ICON_PATH);
}

async function writeLaunchScreens(): Promise<void> {
  // The generator also writes assets for its JavaScript animation hook, which the app does not use.
  const unusedDirectory = await mkdtemp(path.join(tmpdir(), 'dutybook-launch-screen-'));
  const options = [
    '--platforms=android,ios',
    `--background=${BRAND_COLOR}`,
    '--logo-width=112',
    `--assets-output=${unusedDirectory}`,
  ];
  // The generator rewrites the manifest without its comments.
  const manifest = await readFile(ANDROID_MANIFEST_PATH);
  execFileSync('npx', ['react-native-bootsplash', 'generate', LOGO_PATH, ...options], {
    stdio: 'inherit',
  });
  await writeFile(ANDROID_MANIFEST_PATH, manifest);
  await rm(unusedDirectory, { recursive: true });
}

async function generateIcons(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    await writeAndroidIcons(density, scale);
  }
  await writeIosIcon();
  await writeLaunchScreens();
}

void generateIcons();
