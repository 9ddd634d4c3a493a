// The Android project that `expo prebuild` writes from Expo's own template.
import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { expect } from 'expect';

test('Expo’s Android template takes the Hermes flags, and one that could not is refused', () => {
  const cwd = 'local/prebuild';
  rmSync(cwd, { recursive: true, force: true });
  for (const file of ['package.json', 'app.config.cjs', 'assets', 'plugins'])
    cpSync(file, `${cwd}/${file}`, { recursive: true });
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_GIT_STATUS: '1' };
  const prebuild = (...flags) =>
    execFileSync('npx', ['expo', 'prebuild', cwd, '--platform=android', '--no-install', ...flags], {
      env,
      stdio: 'pipe',
    });

  prebuild();
  const file = `${cwd}/android/app/build.gradle`;
  const gradle = readFileSync(file, 'utf8');
  const [reactBlock] = /^react \{$.*?^\}$/ms.exec(gradle);
  expect(reactBlock.split('\n')).toContain(
    '    hermesFlags = ["-O","-output-source-map","-fstrip-function-names"]',
  );

  writeFileSync(file, gradle.replace(/hermesFlags.*/, ''));
  expect(() => prebuild('--no-clean')).toThrow('has no line for hermesFlags');
});
