// Opens zips and gzips a little at a time, so that an archive is never in memory twice.
import { Gunzip, unzipSync } from 'fflate';
import sumBy from 'lodash/sumBy.js';
import { IMPORT_LIMITS, TOO_MANY, tooLarge, UnreadableFile } from './limits.js';

const { fileBytes, unpackedBytes, files } = IMPORT_LIMITS;
const STEP_BYTES = 16_384;
const BATCH_BYTES = 8_000_000;
const SYSTEM_FILE = /(^|\/)(__MACOSX\/|\.[^/]*$)|\/$/;

export const isZip = (bytes) => bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] < 9;
export const isGzip = (bytes) => bytes[0] === 0x1f && bytes[1] === 0x8b;

export function gunzip(bytes) {
  const chunks = [];
  let length = 0;
  const stream = new Gunzip((chunk) => {
    chunks.push([chunk, length]);
    length += chunk.length;
    if (length > fileBytes) throw new UnreadableFile(`unpacked, ${tooLarge(fileBytes)}`);
  });
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    stream.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
  }
  const whole = new Uint8Array(length);
  for (const [chunk, at] of chunks) whole.set(chunk, at);
  return whole;
}

/** A zip's files, each as { name, read }. They are quickest to read in order. */
export function listZip(bytes) {
  const entries = [];
  unzipSync(bytes, {
    filter(entry) {
      if (entries.push(entry) > files) throw new UnreadableFile(TOO_MANY);
      return false;
    },
  });
  if (sumBy(entries, 'originalSize') > unpackedBytes) {
    throw new UnreadableFile(`unpacked, ${tooLarge(unpackedBytes)}`);
  }
  const listed = entries.filter(({ name }) => !SYSTEM_FILE.test(name));

  let unpacked = {};
  function read(index) {
    const { name, originalSize } = listed[index];
    if (originalSize > fileBytes) throw new UnreadableFile(tooLarge(fileBytes));
    if (Object.hasOwn(unpacked, name)) return unpacked[name];
    const batch = new Set([name]);
    let size = originalSize;
    for (const next of listed.slice(index + 1)) {
      if ((size += next.originalSize) > BATCH_BYTES) break;
      batch.add(next.name);
    }
    const unzip = (names) => unzipSync(bytes, { filter: (entry) => names.has(entry.name) });
    try {
      unpacked = unzip(batch);
    } catch {
      // The damage may be in another file of the batch.
      unpacked = unzip(new Set([name]));
    }
    return unpacked[name];
  }
  return listed.map(({ name }, index) => ({
    name: name.split('/').at(-1),
    read: () => read(index),
  }));
}
