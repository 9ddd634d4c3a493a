// What every AI request carries beside its own fields, and the request that stops one.
import * as v from 'valibot';
import { id } from '../records/fields.js';
import { FORMAT } from '../records/format.js';

/** Answers hold records, so the phone and the server have to store the same format. */
export const Envelope = v.object({ format: v.literal(FORMAT), runId: v.optional(id) });

export const StopRequest = v.object({ stopRun: id });
