// In a browser, sharing a file downloads it, and the app keeps no copy.

export async function shareFile({ name, text, bytes, mimeType }) {
  const href = URL.createObjectURL(new Blob([bytes ?? text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export { default as forgetSharedFiles } from 'lodash/noop.js';
