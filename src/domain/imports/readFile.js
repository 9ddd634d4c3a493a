// Tells a file's kind from its contents, and reads it.
//
// An activity is { from, key, startedAt, date, title, note, parts, sets }. Each part is a sport with
// its totals and laps, and each set a named exercise with its figures as the file gives them.
import { decodeText } from '../../utils/tables.js';
import { readBackup } from './backup.js';
import { isFit, readFit } from './fit.js';
import { readGpx } from './gpx.js';
import { readLifts } from './lifts.js';
import { IMPORT_LIMITS, TOO_MANY, tooLarge, UnreadableFile } from './limits.js';
import { readTcx } from './tcx.js';
import { gunzip, isGzip, isZip, listZip } from './unpack.js';

const DAMAGED = 'it is damaged or cut short';
const OTHER_KIND = 'it is not a FIT, TCX or GPX file, or an export from Strong, Hevy or Sledline';
const HEAD_BYTES = 4096;
// Garmin's account export is a zip of zips.
const DEEPEST = 3;

async function readContents(bytes, name) {
  if (bytes.length > IMPORT_LIMITS.fileBytes)
    throw new UnreadableFile(tooLarge(IMPORT_LIMITS.fileBytes));
  if (isFit(bytes)) return readFit(bytes);
  const head = decodeText(bytes.subarray(0, HEAD_BYTES)).trim();
  if (!head) throw new UnreadableFile('it is empty');
  const text = head.includes('\0') ? '' : decodeText(bytes);
  if (/<(\w+:)?TrainingCenterDatabase\b/.test(head)) return { activities: readTcx(text) };
  if (/<(\w+:)?gpx\b/.test(head)) return { activities: readGpx(text) };
  if (head.startsWith('{') && text.includes('"sledline-export"'))
    return readBackup(JSON.parse(text));
  const lifts = readLifts(text);
  if (!lifts)
    throw new UnreadableFile(/\.(fit|tcx|gpx)(\.gz)?$/i.test(name) ? DAMAGED : OTHER_KIND);
  return lifts;
}

function openZip(bytes, depth) {
  if (depth >= DEEPEST) throw new UnreadableFile('it is zipped too many times over');
  const files = listZip(bytes);
  if (files.length === 0) throw new UnreadableFile('it is empty');
  if (files.some(({ name }) => name === '[Content_Types].xml')) {
    throw new UnreadableFile('it is an Excel or Word file. Save it as CSV');
  }
  return files;
}

async function readOne({ name, read }, depth) {
  try {
    const bytes = await read();
    if (!bytes || bytes.length > IMPORT_LIMITS.archiveBytes)
      throw new UnreadableFile(tooLarge(IMPORT_LIMITS.archiveBytes));
    if (isZip(bytes)) return { inside: openZip(bytes, depth) };
    return { name, ...(await readContents(isGzip(bytes) ? gunzip(bytes) : bytes, name)) };
  } catch (error) {
    return { name, error: error instanceof UnreadableFile ? error.message : DAMAGED };
  }
}

/**
 * Reads files, each { name, read }, and any inside them. Gives a reading for each: its `name`, and an
 * `error`, or `activities` or a `backup` with any `remarks`. `goOn({ done, total })` is awaited
 * before each file, and stops the reading by answering false.
 */
export async function readFiles(files, goOn = () => true) {
  const readings = [];
  let total = files.length;
  let activities = 0;
  const isTooMuch = () => total > IMPORT_LIMITS.files || activities > IMPORT_LIMITS.activities;
  async function readAll(list, depth) {
    for (const file of list) {
      if (isTooMuch() || !(await goOn({ done: readings.length, total }))) return;
      const { inside, ...reading } = await readOne(file, depth);
      total += inside ? inside.length - 1 : 0;
      activities += reading.activities?.length ?? 0;
      if (inside) await readAll(inside, depth + 1);
      else readings.push(reading);
    }
  }
  await readAll(files, 0);
  return isTooMuch() ? [{ name: files[0].name, error: TOO_MANY }] : readings;
}
