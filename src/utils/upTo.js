// The schema of a list with a limit on its length.
import * as v from 'valibot';

export const upTo = (count, schema) => v.pipe(v.array(schema), v.maxLength(count));
