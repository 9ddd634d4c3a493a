// Slows a stream to one group of values at a time.
import noop from 'lodash/noop.js';

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** Yields what has arrived, `most` at a time, with `gapMs` after each. A failure comes last. */
export async function* inGroups(stream, { gapMs, most }) {
  let group = [];
  let gap = null;
  let next = null;
  try {
    for (;;) {
      if (group.length < most) next ??= stream.next().catch((error) => ({ error, done: true }));
      const read = await (group.length === 0 ? next : Promise.race([next ?? gap, gap]));
      if (read && !read.done) {
        group.push(read.value);
        next = null;
      } else if (group.length > 0) {
        yield group;
        [group, gap] = [[], pause(gapMs)];
      } else if (read.error) throw read.error;
      else return;
    }
  } finally {
    stream.return().catch(noop);
  }
}
