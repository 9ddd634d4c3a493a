// Hands a JSON file to the phone's share sheet.
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function shareFile({ name, text }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** Android's receiving app reads the file after the sheet has closed, so it is removed only now. */
export function forgetSharedFile(name) {
  const file = new File(Paths.cache, name);
  if (file.exists) file.delete();
}
