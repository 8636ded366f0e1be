// Renders src/images from the parcel drawing.
// Usage: node scripts/renderBrandImages.js
const path = require('node:path');
const { chromium } = require('@playwright/test');
const playwrightConfig = require('../playwright.config');
const { PARCEL_FACES, PARCEL_TAPE, RETURN_ARROW } = require('../src/constants/parcelDrawing');
const { PALETTES } = require('../src/constants/theme');

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/images');
const { light, dark } = PALETTES;

// The edges between the parcel's faces, which a one-color image shows as gaps.
const PARCEL_EDGES = 'M25 56.5 60 71.5 95 56.5M60 71.5V110';

function drawArrow(color, strokeWidth) {
  return `<path d="${RETURN_ARROW.path}" fill="none" stroke="${color}" stroke-width="${strokeWidth}"
    stroke-linecap="round" stroke-linejoin="round" />`;
}

function drawShapes(shapes) {
  return shapes.map((shape) => `<path d="${shape.path}" fill="${shape.color}" />`).join('');
}

/** Android uses only the alpha channel of themed and notification icons. */
function drawSilhouette(gapWidth, strokeWidth) {
  return `<mask id="gaps">
      <path d="${PARCEL_FACES[0].path}" fill="white" />
      <path d="${PARCEL_TAPE.path}" fill="black" stroke="black" stroke-width="0.5" />
      <path d="${PARCEL_EDGES}" fill="none" stroke="black" stroke-width="${gapWidth}" />
    </mask>
    <path d="${PARCEL_FACES[0].path}" fill="white" mask="url(#gaps)" />
    ${drawArrow('white', strokeWidth)}`;
}

function drawSplash(palette) {
  return `<circle cx="60" cy="60" r="68" fill="${palette.primaryTint}" />
    ${drawShapes([...PARCEL_FACES, PARCEL_TAPE])}
    ${drawArrow(palette.primary, RETURN_ARROW.strokeWidth)}`;
}

const ICON_BACKGROUND = `<linearGradient id="ground" x2="0" y2="1">
    <stop stop-color="#6C69A3" /><stop offset="1" stop-color="${light.summary}" />
  </linearGradient>
  <rect x="-10" y="-10" width="140" height="140" fill="url(#ground)" />`;
// On the icon's violet background, violet tape would read as a gap.
const ICON_TAPE = [
  { path: PARCEL_TAPE.path, color: '#FDF8EC' },
  { path: 'M74 65.5 81.7 62.2V77L74 80.3Z', color: '#EADFC6' },
];
const ICON_PARCEL = drawShapes([...PARCEL_FACES, ...ICON_TAPE]) + drawArrow(light.background, 7);

// `margin` surrounds the 120-unit drawing. Launchers show only an adaptive icon's middle 61%.
const IMAGES = [
  { name: 'icon', size: 1024, margin: 7, content: ICON_BACKGROUND + ICON_PARCEL },
  { name: 'adaptive-icon', size: 1024, margin: 54, content: ICON_PARCEL },
  { name: 'adaptive-icon-monochrome', size: 1024, margin: 54, content: drawSilhouette(3, 7) },
  { name: 'notification-icon', size: 96, margin: -6, content: drawSilhouette(5, 9) },
  { name: 'splash-light', size: 1024, margin: 8, content: drawSplash(light) },
  { name: 'splash-dark', size: 1024, margin: 8, content: drawSplash(dark) },
];

async function renderBrandImages() {
  const browser = await chromium.launch(playwrightConfig.use.launchOptions);
  const page = await browser.newPage();
  for (const { name, size, margin, content } of IMAGES) {
    const viewBox = [-margin, -margin, 120 + 2 * margin, 120 + 2 * margin].join(' ');
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<body style="margin: 0"><svg display="block" viewBox="${viewBox}">${content}</svg>`,
    );
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      // The App Store rejects an icon that has an alpha channel.
      omitBackground: name !== 'icon',
    });
  }
  await browser.close();
}

renderBrandImages();
