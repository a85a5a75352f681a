// Draws the app's icons from the mark: `npx tsx dev/tools/drawArtwork.ts`. The splash follows, in mobile/, with
// `npx react-native-bootsplash generate assets/mark.svg --platforms android,ios --background 08736F --logo-width 128`.
import { mkdir, writeFile } from 'node:fs/promises';
import { lightPalette, mark } from '@hourwell/theme';
import sharp from 'sharp';

const { accent, onAccent } = lightPalette.colors;
const { grid, strokeWidth, water } = mark;
const strokes = `${mark.dial} ${mark.hands}`;
const res = 'android/app/src/main/res';
const android = 'xmlns:android="http://schemas.android.com/apk/res/android"';

async function write(path: string, content: string | Buffer) {
  const file = new URL(`../../mobile/${path}`, import.meta.url);
  await mkdir(new URL('.', file), { recursive: true });
  await writeFile(file, content);
}

const svg = (
  ground = '',
) => `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 ${grid} ${grid}">${ground}
  <path d="${water}" fill="${onAccent}"/>
  <path d="${strokes}" fill="none" stroke="${onAccent}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>
</svg>
`;

const tile = (cornerRadius: number, pixels: number) =>
  sharp(
    Buffer.from(svg(`<rect width="${grid}" height="${grid}" rx="${cornerRadius}" fill="${accent}"/>`)),
  ).resize(pixels);

/** The mark in the middle of a square that is `viewport` grid units wide. */
const vector = (dp: number, viewport: number) => `<vector ${android}
    android:width="${dp}dp" android:height="${dp}dp"
    android:viewportWidth="${viewport}" android:viewportHeight="${viewport}">
    <group android:translateX="${(viewport - grid) / 2}" android:translateY="${(viewport - grid) / 2}">
        <path android:pathData="${water}" android:fillColor="${onAccent}" />
        <path android:pathData="${strokes}"
            android:strokeColor="${onAccent}" android:strokeWidth="${strokeWidth}"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
`;

const adaptiveIcon = `<adaptive-icon ${android}>
    <background android:drawable="@color/bootsplash_background" />
    <foreground android:drawable="@drawable/ic_launcher_foreground" />
    <monochrome android:drawable="@drawable/ic_launcher_foreground" />
</adaptive-icon>
`;

await write('assets/mark.svg', svg());
await write(`${res}/drawable/ic_launcher_foreground.xml`, vector(108, 100));
await write(`${res}/drawable/ic_notification.xml`, vector(24, 48));
// The App Store refuses an icon with an alpha channel.
await write(
  'ios/Hourwell/Images.xcassets/AppIcon.appiconset/AppIcon.png',
  await tile(0, 1024).removeAlpha().png().toBuffer(),
);

for (const [name, cornerRadius] of Object.entries({ ic_launcher: 14, ic_launcher_round: grid / 2 })) {
  await write(`${res}/mipmap-anydpi-v26/${name}.xml`, adaptiveIcon);
  for (const [density, pixels] of Object.entries({
    mdpi: 48,
    hdpi: 72,
    xhdpi: 96,
    xxhdpi: 144,
    xxxhdpi: 192,
  })) {
    await write(`${res}/mipmap-${density}/${name}.png`, await tile(cornerRadius, pixels).png().toBuffer());
  }
}
