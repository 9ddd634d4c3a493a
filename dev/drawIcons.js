// `node dev/drawIcons.js`: draws the icon and splash images in assets/ from the app's mark.
import { MARK_PATH, MARK_STROKE } from '../src/constants/mark.js';
import { Colors } from '../src/constants/theme.js';
import { launchChromium } from './chromium.js';

const mark = `<path d="${MARK_PATH}" fill="none" stroke="${Colors.onAccent}" stroke-width="${MARK_STROKE}" stroke-linecap="round"/>`;
const tile = (radius) => `
  <linearGradient id="violet" x2="1" y2="1">
    <stop stop-color="${Colors.accent}"/><stop offset="1" stop-color="${Colors.accentDeep}"/>
  </linearGradient>
  <rect width="100" height="100" rx="${radius}" fill="url(#violet)"/>`;

const IMAGES = {
  icon: { size: 1024, box: '0 0 100 100', drawing: tile(0) + mark },
  // Android shows only the middle two thirds of an adaptive icon.
  'icon-foreground': { size: 1024, box: '-35 -35 170 170', drawing: mark },
  splash: { size: 384, box: '0 0 100 100', drawing: tile(27) + mark },
};

const browser = await launchChromium();
for (const [name, { size, box, drawing }] of Object.entries(IMAGES)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0"><svg display="block" viewBox="${box}">${drawing}</svg>`,
  );
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
}
await browser.close();
