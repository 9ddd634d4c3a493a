// Plays the tours in dev/scenes, which between them visit every screen and state.
import { readdirSync } from 'node:fs';
import { openApp } from '../browser.js';
import { settled } from '../waiting.js';

export const SUBJECTS = readdirSync(new URL('../scenes', import.meta.url)).map((file) =>
  file.replace('.js', ''),
);

/** Calls `onShot(page, name)` at each stop of a subject's tours, and gives the page's complaints. */
export async function playScenes(subject, { onShot, ...options }) {
  const { default: scenes } = await import(`../scenes/${subject}.js`);
  const problems = [];
  for (const { open, tour } of scenes) {
    const app = await openApp({ steady: true, ...options, ...(await open()) });
    const shot = (name) => settled(app.page).then(() => onShot(app.page, `${subject}-${name}`));
    try {
      await tour({ ...app, shot });
    } catch (error) {
      await onShot(app.page, `${subject}-FAILED`);
      problems.push(error.stack);
    } finally {
      await app.close();
    }
    problems.push(...app.problems);
  }
  return problems;
}
