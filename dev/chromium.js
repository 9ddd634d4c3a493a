// Finds Chromium, installs it when there is none, and launches it.
import { execSync, spawnSync } from 'node:child_process';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const which = (...names) => spawnSync('which', names, { encoding: 'utf8' }).stdout.split('\n')[0];

/** As root on Debian that is the system's package; anywhere else, Playwright's own build. */
export function installChromium() {
  if (which(...NAMES)) return;
  const command =
    process.getuid() === 0 && which('apt-get')
      ? 'apt-get update -qq && DEBIAN_FRONTEND=noninteractive apt-get install -y -qq chromium'
      : 'npx playwright-core install --only-shell chromium';
  execSync(command, { stdio: 'inherit' });
}

export const launchChromium = () =>
  chromium.launch({
    executablePath: which(...NAMES) || undefined,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--font-render-hinting=none',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  });
