import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { colors } from '../src/styles/colors';
import { sizes } from '../src/styles/spacing';

const androidResources = 'android/app/src/main/res';
const androidDensities = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const iosImages = 'ios/Lagan/Images.xcassets';

/** The mark in the middle of a square. Both sizes are in pixels. */
async function draw(side: number, markSize: number, background = 'transparent'): Promise<Sharp> {
  const mark = await sharp('assets/mark.svg').resize(markSize).toBuffer();
  const square = sharp({ create: { width: side, height: side, channels: 4, background } });
  return sharp(
    await square
      .composite([{ input: mark }])
      .png()
      .toBuffer(),
  );
}

async function save(picture: Sharp, file: string): Promise<void> {
  await mkdir(path.dirname(file), { recursive: true });
  await picture.toFile(file);
}

async function drawForAndroid(): Promise<void> {
  for (const [density, scale] of Object.entries(androidDensities)) {
    const icon = await draw(48 * scale, 36 * scale, colors.primary);
    await save(icon, `${androidResources}/mipmap-${density}/ic_launcher.png`);

    // A launcher may crop this layer to a circle of 66 dp.
    const foreground = await draw(108 * scale, 54 * scale);
    await save(foreground, `${androidResources}/mipmap-${density}/ic_launcher_foreground.png`);

    // Android 12's splash screen shows its picture at 288 dp.
    const launchMark = await draw(288 * scale, sizes.mark * scale);
    await save(launchMark, `${androidResources}/drawable-${density}/launch_mark.png`);
  }
}

async function drawForIos(): Promise<void> {
  // Xcode makes the smaller sizes. The App Store refuses an icon with an alpha channel.
  const icon = await draw(1024, 720, colors.primary);
  await save(icon.removeAlpha(), `${iosImages}/AppIcon.appiconset/icon.png`);

  for (const scale of [2, 3]) {
    const launchMark = await draw(sizes.mark * scale, sizes.mark * scale);
    await save(launchMark, `${iosImages}/LaunchMark.imageset/mark@${scale}x.png`);
  }
}

drawForAndroid().then(drawForIos);
