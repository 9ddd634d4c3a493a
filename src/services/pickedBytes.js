// A phone's picker hands over a copy in the cache, which is removed once it is read.
import { File } from 'expo-file-system';

export async function takeBytes({ uri }, mostBytes) {
  const file = new File(uri);
  try {
    return file.size > mostBytes ? null : await file.bytes();
  } finally {
    file.delete();
  }
}
