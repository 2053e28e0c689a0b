import { colors } from '@waypost/design-tokens';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Waypost/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_LOGO_POINTS = 96;

const logo = await readFile('packages/design-tokens/logo.svg', 'utf8');
const [tile, post, sign, checkMark] = logo.match(/<(rect|path)[^>]*>/g) ?? [];
const symbol = `${post}${sign}${checkMark}`;
const fill = `fill="${colors.light.primary}"`;

/** The logo is 64 units wide. `margin` adds units on each side. */
function renderSvg(content: string, sizePx: number, margin = 0) {
  const viewBox = [-margin, -margin, 64 + 2 * margin, 64 + 2 * margin];
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${viewBox.join(' ')}">${content}</svg>`,
    ),
  );
}

async function writePng(filePath: string, image: ReturnType<typeof sharp>) {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, await image.png().toBuffer());
}

// A launcher masks the 108 dp layers of an adaptive icon down to their central 72 dp.
const ADAPTIVE_MARGIN = 22;
// A themed icon uses only the alpha channel, so the check mark is cut out.
const silhouette = `<mask id="m">${post}${sign}${checkMark?.replace(/stroke="[^"]*"/, 'stroke="#000"')}</mask><rect width="64" height="64" mask="url(#m)"/>`;

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const images = {
    ic_launcher: renderSvg(`${tile}${symbol}`, 48 * scale, 3),
    ic_launcher_foreground: renderSvg(symbol, 108 * scale, ADAPTIVE_MARGIN),
    ic_launcher_monochrome: renderSvg(silhouette, 108 * scale, ADAPTIVE_MARGIN),
  };
  for (const [name, image] of Object.entries(images)) {
    await writePng(`${ANDROID_RESOURCES}/mipmap-${density}/${name}.png`, image);
  }
  await writePng(
    `${ANDROID_RESOURCES}/drawable-${density}/launch_logo.png`,
    renderSvg(`${tile}${symbol}`, LAUNCH_LOGO_POINTS * scale),
  );
}

// The App Store refuses an icon that has an alpha channel; iOS rounds the corners.
await writePng(
  `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
  renderSvg(
    `<rect width="64" height="64" ${fill}/>${symbol}`,
    1024,
  ).removeAlpha(),
);
for (const scale of [2, 3]) {
  await writePng(
    `${IOS_ASSETS}/LaunchLogo.imageset/logo@${scale}x.png`,
    renderSvg(`${tile}${symbol}`, LAUNCH_LOGO_POINTS * scale),
  );
}
