// `npm run screenshots [-- subject… --width 320 --large-text --audit --running]`: every screen as a PNG.
import './fixDate.js';
import { parseArgs } from 'node:util';
import { installChromium } from './chromium.js';
import { startBuiltApp } from './stack/app.js';
import { startBackend } from './stack/backend.js';
import { stopAll } from './stack/processes.js';
import { audit } from './tour/audit.js';
import { playScenes, SUBJECTS } from './tour/scenes.js';

const HEIGHTS = { 320: 640, 430: 932 };
const SETTLE_MS = 250;
const LARGE_TEXT = 1.35;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    width: { type: 'string', default: '390' },
    'large-text': { type: 'boolean' },
    audit: { type: 'boolean' },
    running: { type: 'boolean' },
  },
});
const viewport = { width: Number(values.width), height: HEIGHTS[values.width] ?? 844 };
const fontScale = values['large-text'] && LARGE_TEXT;

// A browser has no text-size setting that the app can read, so the page's own rules are scaled.
function enlargeText(scale) {
  window.enlarged ??= new WeakSet();
  for (const { style } of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    if (!style || window.enlarged.has(style)) continue;
    window.enlarged.add(style);
    for (const property of ['fontSize', 'lineHeight'].filter((each) =>
      style[each].endsWith('px'),
    )) {
      const size = parseFloat(style[property]);
      style[property] = `${size * (size < 24 ? scale : 1.2)}px`;
    }
  }
}

async function onShot(page, name) {
  const path = `screenshots/${values.width}${values['large-text'] ? '-large' : ''}/${name}.png`;
  if (values['large-text']) await page.evaluate(enlargeText, fontScale);
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path });
  console.log([path, ...(values.audit ? await audit(page) : [])].join('\n  '));
}

installChromium();
if (!values.running) await Promise.all([startBackend(), startBuiltApp()]);
for (const subject of positionals.length ? positionals : SUBJECTS) {
  const problems = await playScenes(subject, { viewport, fontScale, onShot });
  for (const problem of problems) console.error(`${subject}: ${problem}`);
  if (problems.length) process.exitCode = 1;
}
await stopAll();
