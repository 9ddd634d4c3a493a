// In a browser, sharing a file downloads it, and the app keeps no copy.

export async function shareFile({ name, text }) {
  const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export { default as forgetSharedFile } from 'lodash/noop.js';
