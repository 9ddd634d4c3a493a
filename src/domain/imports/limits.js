// What one import takes. Ten years of daily training is about 3,700 files and a 400 MB archive.
import { formatNumber } from '../../utils/numbers.js';

const MB = 1_000_000;

export const IMPORT_LIMITS = {
  archiveBytes: 1000 * MB,
  unpackedBytes: 10_000 * MB,
  fileBytes: 50 * MB,
  files: 10_000,
  activities: 20_000,
};

export const TOO_MANY = `one import takes at most ${formatNumber(IMPORT_LIMITS.files)} files and ${formatNumber(IMPORT_LIMITS.activities)} activities`;

export const tooLarge = (bytes) =>
  `it is larger than ${bytes < 1000 * MB ? `${bytes / MB} MB` : `${bytes / MB / 1000} GB`}`;

/** Why a file cannot be imported, in words that follow its name. */
export class UnreadableFile extends Error {}
