import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp, { type Sharp } from 'sharp';

const SOURCE_PATH = 'assets/appIcon.svg';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_CATALOG = 'ios/Snipwell/Images.xcassets';

const ANDROID_SCALES_BY_DENSITY = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [1, 2, 3];

// Sizes at scale 1.
const IOS_ICON_SIZE = 1024;
const LAUNCH_MARK_SIZE = 96;
const LEGACY_ICON_SIZE = 48;
const ADAPTIVE_ICON_VISIBLE_SIZE = 72;
const ADAPTIVE_ICON_MARGIN = 18;

// Corner radii as a fraction of the size.
const ROUNDED_SQUARE_RADIUS = 0.225;
const CIRCLE_RADIUS = 0.5;

function renderRoundedIcon(size: number, radiusFraction: number): Sharp {
  const dimensions = `width="${size}" height="${size}"`;
  const mask = Buffer.from(`<svg ${dimensions}><rect ${dimensions} rx="${size * radiusFraction}" /></svg>`);
  return sharp(SOURCE_PATH)
    .resize(size)
    .composite([{ input: mask, blend: 'dest-in' }]);
}

function renderAdaptiveForeground(scale: number): Sharp {
  const margin = ADAPTIVE_ICON_MARGIN * scale;
  return sharp(SOURCE_PATH, { svg: { stylesheet: '#background { display: none }' } })
    .resize(ADAPTIVE_ICON_VISIBLE_SIZE * scale)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: 'transparent' });
}

async function writePng(path: string, image: Sharp): Promise<void> {
  mkdirSync(dirname(path), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(path);
}

async function writeAndroidImages(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES_BY_DENSITY)) {
    const imagesByPath = {
      [`mipmap-${density}/ic_launcher.png`]: renderRoundedIcon(LEGACY_ICON_SIZE * scale, ROUNDED_SQUARE_RADIUS),
      [`mipmap-${density}/ic_launcher_round.png`]: renderRoundedIcon(LEGACY_ICON_SIZE * scale, CIRCLE_RADIUS),
      [`mipmap-${density}/ic_launcher_foreground.png`]: renderAdaptiveForeground(scale),
      [`drawable-${density}/launch_mark.png`]: renderRoundedIcon(LAUNCH_MARK_SIZE * scale, ROUNDED_SQUARE_RADIUS),
    };
    for (const [path, image] of Object.entries(imagesByPath)) {
      await writePng(`${ANDROID_RESOURCE_DIRECTORY}/${path}`, image);
    }
  }
}

async function writeIosImages(): Promise<void> {
  // Xcode derives every icon size from this image. The App Store rejects one with an alpha channel.
  const icon = sharp(SOURCE_PATH).resize(IOS_ICON_SIZE).removeAlpha();
  await writePng(`${IOS_ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`, icon);

  for (const scale of IOS_SCALES) {
    const launchMark = renderRoundedIcon(LAUNCH_MARK_SIZE * scale, ROUNDED_SQUARE_RADIUS);
    await writePng(`${IOS_ASSET_CATALOG}/LaunchMark.imageset/LaunchMark@${scale}x.png`, launchMark);
  }
}

async function main(): Promise<void> {
  await writeAndroidImages();
  await writeIosImages();
}

main();
