// A browser's picker hands over the file itself.

export const takeBytes = async ({ file }, mostBytes) =>
  file.size > mostBytes ? null : new Uint8Array(await file.arrayBuffer());
