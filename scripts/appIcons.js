// Draws every icon of the app from one sprout. Run it after changing the drawing, and commit the files.
import { mkdir, writeFile } from 'node:fs/promises';
import sharp from 'sharp';

const GREEN = '#2B4D21';

// On Android's 108-unit canvas, inside the circle of 66 that no launcher's mask cuts.
const LEAVES = [
  'M54.6 55.5C52.6 41 61.5 31.5 76.5 32.5C78 46.5 69 56.5 54.6 55.5ZM58.2 52.2Q64.5 46.8 69.5 39.4Q61.8 44 58.2 52.2Z',
  'M53.5 64C41 65.5 31.5 57.5 32 44.5C45 43.5 54.5 51 53.5 64ZM50.2 61Q46 54.2 38.6 50.6Q43.6 57 50.2 61Z',
].join('');
const STEM_AND_SOIL = 'M54 75V61Q54 56.5 56 54M40 78.5Q54 71.5 68 78.5';
const STROKE = 3.6;

/** The middle `span` units of the canvas, on green whose corners are a fraction of its side. */
const svg = ({ span, corner }) => {
  const start = (108 - span) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${start} ${start} ${span} ${span}">
  <rect x="${start}" y="${start}" width="${span}" height="${span}" rx="${span * corner}" fill="${GREEN}"/>
  <path d="${LEAVES}" fill="#FFF" fill-rule="evenodd"/>
  <path d="${STEM_AND_SOIL}" fill="none" stroke="#FFF" stroke-width="${STROKE}" stroke-linecap="round"/>
</svg>
`;
};

/** The same on nothing, as an Android vector drawable. */
const drawable = ({ span, dp }) => {
  const shift = (span - 108) / 2;
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp" android:viewportWidth="${span}" android:viewportHeight="${span}">
    <group android:translateX="${shift}" android:translateY="${shift}">
        <path android:pathData="${LEAVES}" android:fillColor="#FFF" android:fillType="evenOdd" />
        <path android:pathData="${STEM_AND_SOIL}" android:strokeColor="#FFF" android:strokeWidth="${STROKE}" android:strokeLineCap="round" />
    </group>
</vector>
`;
};

const png = (pixels, shape) => {
  const density = (72 * pixels) / shape.span;
  const image = sharp(Buffer.from(svg(shape)), { density }).resize(pixels);
  // The App Store refuses an icon with an alpha channel.
  return (shape.corner ? image : image.removeAlpha()).png().toBuffer();
};

const SQUARE = { span: 76, corner: 0 };
const DISC = { span: 76, corner: 0.5 };
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Feria/Images.xcassets';
const LAUNCHER_PIXELS = { m: 48, h: 72, xh: 96, xxh: 144, xxxh: 192 };

const files = {
  'web/public/icon.svg': svg({ span: 64, corner: 0.25 }),
  [`${ANDROID}/drawable/sprout.xml`]: drawable({ span: 108, dp: 200 }),
  [`${ANDROID}/drawable/ic_notification.xml`]: drawable({ span: 56, dp: 24 }),
  [`${IOS}/AppIcon.appiconset/icon.png`]: png(1024, SQUARE),
  [`${IOS}/Sprout.imageset/sprout.png`]: png(480, DISC),
};
for (const [density, pixels] of Object.entries(LAUNCHER_PIXELS))
  files[`${ANDROID}/mipmap-${density}dpi/ic_launcher.png`] = png(pixels, DISC);

for (const [path, content] of Object.entries(files)) {
  const file = new URL(`../app/${path}`, import.meta.url);
  await mkdir(new URL('.', file), { recursive: true });
  await writeFile(file, await content);
}
console.log(`Drew ${Object.keys(files).length} icons.`);
