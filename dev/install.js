// Installs the packages when they are missing or the lockfile has changed. Needs only Node.
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const STAMP = 'node_modules/.sledline-lock';

const wanted = createHash('sha256').update(readFileSync('package-lock.json')).digest('hex');
if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== wanted) {
  console.log('Installing packages…');
  execSync('npm ci --loglevel=error', { stdio: 'inherit' });
  writeFileSync(STAMP, wanted);
}
