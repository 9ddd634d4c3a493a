// A draft as the device keeps it.
import { FORMAT } from '../records/format.js';
import { draftToFormat2 } from './draftToFormat2.js';

export const storedDraft = (draft) => ({ ...draft, format: FORMAT });

/** The draft that is stored under this key, in today's shape, or null. */
export function readDraft(key, stored) {
  if (!stored) return null;
  return stored.format ? stored : draftToFormat2(key, stored);
}
