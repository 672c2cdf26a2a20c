// Draws every icon of the phone apps and the browser client from hard-hat.svg.
import {mkdir, readFile, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import sharp from 'sharp';
import {APP_DIR} from './project';

interface Design {
  /** The hat's width, as a share of the icon's. */
  hat: number;
  ink: string;
  /** Corner radius of the blue ground, as a share of the width. Absent for no ground. */
  corner?: number;
}

const ACTION = '#0068C9';
const ACTION_ON_DARK = '#5DBFFF';
const WHITE = '#FFFFFF';

const square: Design = {hat: 0.68, ink: WHITE, corner: 0};
const rounded: Design = {hat: 0.72, ink: WHITE, corner: 0.22};
// Launchers crop these two to a shape of their own.
const maskable: Design = {hat: 0.58, ink: WHITE, corner: 0};
const adaptive: Design = {hat: 0.44, ink: WHITE};

const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const RES = 'android/app/src/main/res';
const CATALOGUE = 'ios/Crewline/Images.xcassets';

type Icon = [path: string, pixels: number, design: Design];

const ICONS: Icon[] = [
  ['web/public/icon-192.png', 192, rounded],
  ['web/public/icon-512.png', 512, rounded],
  ['web/public/icon-maskable-512.png', 512, maskable],
  ['web/public/apple-touch-icon.png', 180, square],
  [`${CATALOGUE}/AppIcon.appiconset/icon.png`, 1024, square],
  ...[2, 3].flatMap((scale): Icon[] => [
    [
      `${CATALOGUE}/LaunchMark.imageset/light@${scale}x.png`,
      96 * scale,
      {hat: 1, ink: ACTION},
    ],
    [
      `${CATALOGUE}/LaunchMark.imageset/dark@${scale}x.png`,
      96 * scale,
      {hat: 1, ink: ACTION_ON_DARK},
    ],
  ]),
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]): Icon[] => [
    [`${RES}/mipmap-${density}/ic_launcher.png`, 48 * scale, rounded],
    [
      `${RES}/mipmap-${density}/ic_launcher_foreground.png`,
      108 * scale,
      adaptive,
    ],
    [
      `${RES}/drawable-${density}/ic_notification.png`,
      24 * scale,
      {hat: 1, ink: WHITE},
    ],
    [
      `${RES}/drawable-${density}/launch_mark.png`,
      96 * scale,
      {hat: 1, ink: ACTION},
    ],
  ]),
];

const hatSvg = await readFile(new URL('hard-hat.svg', import.meta.url), 'utf8');

function compose(pixels: number, {hat, ink, corner}: Design): string {
  const side = Math.round(hat * 100);
  const inset = (100 - side) / 2;
  const ground =
    corner === undefined
      ? ''
      : `<rect width="100" height="100" rx="${corner * 100}" fill="${ACTION}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
${ground}
<svg x="${inset}" y="${inset}" width="${side}" height="${side}" color="${ink}">
${hatSvg}</svg>
</svg>
`;
}

for (const [path, pixels, design] of ICONS) {
  const file = join(APP_DIR, path);
  const image = sharp(Buffer.from(compose(pixels, design)));
  await mkdir(dirname(file), {recursive: true});
  // The App Store refuses an icon that has an alpha channel.
  await (design.corner === 0 ? image.removeAlpha() : image)
    .png({compressionLevel: 9})
    .toFile(file);
}
await writeFile(
  join(APP_DIR, 'web/public/favicon.svg'),
  compose(32, {...rounded, hat: 0.8}),
);
