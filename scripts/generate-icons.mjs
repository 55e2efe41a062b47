// Writes every launcher and notification icon from assets/icon.svg, which must hold one
// background <rect> and one centred <path> in a square viewBox.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import sharp from 'sharp';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ICON = 'ios/Jotback/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const XML_HEADER = '<!-- Generated from assets/icon.svg by `npm run generate:icons`. -->';

// Viewport sizes, in SVG units. The adaptive one keeps the path inside the 66 dp safe circle.
const ADAPTIVE_VIEWPORT = 38;
const NOTIFICATION_VIEWPORT = 16;
// Android 7 has no adaptive icons.
const LEGACY_ICON_PIXELS = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

const svgSource = await readFile(path.join(PROJECT_DIRECTORY, 'assets/icon.svg'));
const { svg } = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(
  svgSource,
);

function buildVectorDrawable({ sizeDp, viewport, color }) {
  const offset = (viewport - Number(svg.rect.width)) / 2;
  return `${XML_HEADER}
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${viewport}"
    android:viewportHeight="${viewport}">
    <group android:translateX="${offset}" android:translateY="${offset}">
        <path
            android:fillColor="${color}"
            android:fillType="evenOdd"
            android:pathData="${svg.path.d}" />
    </group>
</vector>
`;
}

function buildBackgroundColor() {
  return `${XML_HEADER}
<resources>
    <color name="ic_launcher_background">${svg.rect.fill}</color>
</resources>
`;
}

function renderPng(sizePixels) {
  // The App Store refuses an icon with an alpha channel.
  return sharp(svgSource).resize(sizePixels).removeAlpha().png().toBuffer();
}

async function writeProjectFile(relativePath, content) {
  const filePath = path.join(PROJECT_DIRECTORY, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
  console.log(relativePath);
}

await writeProjectFile(
  `${ANDROID_RESOURCES}/drawable/ic_launcher_foreground.xml`,
  buildVectorDrawable({ sizeDp: 108, viewport: ADAPTIVE_VIEWPORT, color: svg.path.fill }),
);
await writeProjectFile(
  `${ANDROID_RESOURCES}/drawable/ic_notification.xml`,
  buildVectorDrawable({ sizeDp: 24, viewport: NOTIFICATION_VIEWPORT, color: '#FFFFFF' }),
);
await writeProjectFile(
  `${ANDROID_RESOURCES}/values/ic_launcher_background.xml`,
  buildBackgroundColor(),
);
for (const [density, sizePixels] of Object.entries(LEGACY_ICON_PIXELS)) {
  await writeProjectFile(
    `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
    await renderPng(sizePixels),
  );
}
// Xcode derives the other sizes from this one.
await writeProjectFile(IOS_ICON, await renderPng(1024));
