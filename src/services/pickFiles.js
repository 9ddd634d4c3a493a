// Asks the athlete for files, in the platform's own picker.
import { getDocumentAsync } from 'expo-document-picker';
import { takeBytes } from './pickedBytes';

let isOpen = false;

/**
 * Resolves to [{ name, size, bytes }], which is empty when the athlete cancels. A file over
 * `mostBytes` is not read, and its `bytes` are null.
 */
export async function pickFiles({ multiple = false, mostBytes = Infinity } = {}) {
  // A double tap would ask for a second picker, which both systems refuse with an error.
  if (isOpen) return [];
  isOpen = true;
  // Phones disagree about the type of a CSV or a watch's file, so none is asked for.
  const { assets } = await getDocumentAsync({ multiple, base64: false }).finally(
    () => (isOpen = false),
  );
  return Promise.all(
    (assets ?? []).map(async (asset) => ({
      name: asset.name,
      size: asset.size,
      bytes: await takeBytes(asset, mostBytes),
    })),
  );
}
