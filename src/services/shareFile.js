// Hands a file to the phone's share sheet, and leaves no copy of it behind.
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

/** Android's receiving app reads the file after the sheet has closed. */
const READING_MS = Platform.OS === 'android' ? 5 * 60_000 : 0;

const sharedFolder = () => new Directory(Paths.cache, 'shared');
let forgetting;
let isOpen = false;

export async function shareFile({ name, text, bytes, mimeType }) {
  // After a double tap Android would refuse a second sheet, and iOS's would delete the first one's file.
  if (isOpen) return;
  clearTimeout(forgetting);
  const file = new File(sharedFolder(), name);
  try {
    isOpen = true;
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes ?? text);
    await shareAsync(file.uri, { mimeType });
  } finally {
    isOpen = false;
    forgetting = setTimeout(forgetSharedFiles, READING_MS);
  }
}

/** The first release left its export beside the folder. */
export function forgetSharedFiles() {
  for (const left of [sharedFolder(), new File(Paths.cache, 'sledline-export.json')]) {
    if (left.exists) left.delete();
  }
}
