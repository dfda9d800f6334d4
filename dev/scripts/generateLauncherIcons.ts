import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { runScript } from './runScript';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ICON_PATH = 'ios/Gearproof/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const TILE_COLOR = '#17639F';
const RASTER_DPI = 1200;

const logo = readFileSync('assets/logo.svg', 'utf8');
const roundLogo = logo.replace(/(<rect id="tile"[^>]*rx=")\d+/, (_match, prefix) => `${prefix}36`);
// A launcher shows the middle 72 of an adaptive icon's 108 dp, so the logo is padded to 108 units.
const adaptiveForeground = logo
  .replace(/<rect id="tile"[^>]*>/, '')
  .replace('viewBox="0 0 72 72"', 'viewBox="-18 -18 108 108"');

function rasterizeSvg(svg: string, size: number) {
  return sharp(Buffer.from(svg), { density: RASTER_DPI }).resize(size, size);
}

runScript(async () => {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const directory = path.join(ANDROID_RESOURCES, `mipmap-${density}`);
    mkdirSync(directory, { recursive: true });
    await rasterizeSvg(logo, 48 * scale).toFile(`${directory}/ic_launcher.png`);
    await rasterizeSvg(roundLogo, 48 * scale).toFile(`${directory}/ic_launcher_round.png`);
    await rasterizeSvg(adaptiveForeground, 108 * scale).toFile(
      `${directory}/ic_launcher_foreground.png`,
    );
  }
  // iOS rounds the corners itself, and the App Store refuses an alpha channel.
  await rasterizeSvg(logo, 1024).flatten({ background: TILE_COLOR }).toFile(IOS_ICON_PATH);
});
