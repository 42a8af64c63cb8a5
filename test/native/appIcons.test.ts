import sharp from 'sharp';
import { readText, readXml } from './projectHelpers';

const RESOURCE_DIRECTORY = 'android/app/src/main/res';

function readImageSetMetadata(name: string) {
  const directory = `ios/Snipwell/Images.xcassets/${name}`;
  const { images } = JSON.parse(readText(`${directory}/Contents.json`));
  return Promise.all(images.map(({ filename }) => sharp(`${directory}/${filename}`).metadata()));
}

it('has an iOS icon of 1024 pixels without an alpha channel', async () => {
  expect(await readImageSetMetadata('AppIcon.appiconset')).toMatchObject([
    { width: 1024, height: 1024, hasAlpha: false },
  ]);
});

it('has the iOS launch mark at every scale', async () => {
  expect(await readImageSetMetadata('LaunchMark.imageset')).toMatchObject([
    { width: 96 },
    { width: 192 },
    { width: 288 },
  ]);
});

it.each([
  ['mdpi', [48, 48, 108]],
  ['hdpi', [72, 72, 162]],
  ['xhdpi', [96, 96, 216]],
  ['xxhdpi', [144, 144, 324]],
  ['xxxhdpi', [192, 192, 432]],
])('has the Android launcher images for %s', async (density, expectedWidths) => {
  const metadata = await Promise.all(
    ['ic_launcher', 'ic_launcher_round', 'ic_launcher_foreground'].map(name =>
      sharp(`${RESOURCE_DIRECTORY}/mipmap-${density}/${name}.png`).metadata(),
    ),
  );

  expect(metadata.map(({ width }) => width)).toEqual(expectedWidths);
});

it.each(['ic_launcher', 'ic_launcher_round'])('has adaptive and monochrome layers for %s', name => {
  const icon = readXml(`${RESOURCE_DIRECTORY}/mipmap-anydpi-v26/${name}.xml`)['adaptive-icon'];

  expect(Object.keys(icon)).toEqual(expect.arrayContaining(['background', 'foreground', 'monochrome']));
});
