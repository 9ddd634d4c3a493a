// The production bundles for all three platforms.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { expect } from 'expect';
import { installChromium, launchChromium } from '../../dev/chromium.js';
import { PROJECT_ID } from '../../dev/ports.js';
import { serveFolder } from '../../dev/stack/app.js';
import { exportApp } from '../../dev/stack/exportApp.js';

const folder = path.resolve('local/release');
const files = await exportApp(folder, { platform: 'all', sourceMaps: true });

const OWN_SIGN_IN = {
  ios: 'credentials.ios.js',
  android: 'credentials.js',
  web: 'credentials.web.js',
};

for (const [platform, signIn] of Object.entries(OWN_SIGN_IN)) {
  const built = files.filter((file) => path.basename(path.dirname(file)) === platform);
  const sources = built
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => JSON.parse(readFileSync(file, 'utf8')).sources);

  test(`the ${platform} bundle is the real app, with its own sign-in`, () => {
    expect(sources).toContain('/App.js');
    expect(sources.filter((source) => source.includes('backend/credentials'))).toEqual([
      `/src/services/backend/${signIn}`,
    ]);
  });

  test(`the ${platform} bundle holds nothing of dev/, test/ or the server`, () => {
    expect(sources.filter((source) => /^\/(dev|test|functions)\//.test(source))).toEqual([]);
    const bundles = built.filter((file) => /\.(js|hbc)$/.test(file));
    const code = bundles.map((file) => readFileSync(file, 'latin1')).join('');
    expect(code.includes('Log unplanned')).toBe(true);
    expect(
      [PROJECT_ID, '@example.com', 'MODEL_API_KEY'].filter((word) => code.includes(word)),
    ).toEqual([]);
  });
}

test('a browser shows Today before it fetches Firebase, charts, parsers or other screens', () => {
  const page = readFileSync(path.join(folder, 'index.html'), 'utf8');
  const inPage = (file) => page.includes(path.basename(file, '.map'));
  const sources = files
    .filter((file) => file.endsWith('.js.map') && (inPage(file) || file.includes('/Root-')))
    .flatMap((file) => JSON.parse(readFileSync(file, 'utf8')).sources);
  const forLater = /@firebase|gifted-charts|domain\/(parsing|planner|imports|suggestions)\//;

  expect(sources).toContain('/App.js');
  expect(sources).toContain('/src/screens/training/TodayScreen.js');
  expect(sources.filter((source) => forLater.test(source))).toEqual([]);
});

test('a build without its Firebase settings says which are missing', async (t) => {
  installChromium();
  const browser = await launchChromium();
  t.after(() => browser.close());
  const page = await browser.newPage();
  await page.goto(await serveFolder(folder));
  await page.getByText('This build is not set up').waitFor();

  const [required] = readFileSync('.env.example', 'utf8').split('\n#');
  const documented = required.match(/^EXPO_PUBLIC_\w+/gm);
  expect(await page.getByRole('alert').allTextContents()).toEqual(
    documented.map((name) => `${name} is missing.`),
  );
});

test('the native projects ask only for what the app uses', () => {
  const printed = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1' },
  });
  const { android, ios } = JSON.parse(printed)._internal.modResults;
  const asked = android.manifest.manifest['uses-permission'].filter(({ $ }) => !$['tools:node']);

  expect(asked.map(({ $ }) => $['android:name']).sort()).toEqual([
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.VIBRATE',
  ]);
  expect(android.gradleProperties).toContainEqual(
    expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '64' }),
  );
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  expect(ios.entitlements).toEqual({ 'com.apple.developer.applesignin': ['Default'] });
});
