// Picks files in the import screen.
import { button } from '../browser.js';

/** `files` has the text or bytes of each, by name. */
export async function chooseFiles(page, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, /^Choose (other )?files/).click(),
  ]);
  await chooser.setFiles(
    Object.entries(files).map(([name, contents]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(contents),
    })),
  );
}

export async function openImport(page) {
  await button(page, 'Log unplanned').click();
  await button(page, /^Import/).click();
}
