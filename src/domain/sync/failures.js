// What may be said of a failure. Its message is never kept, since one can quote the athlete's text.

const MOST_FRAMES = 12;
const MOST_CAUSES = 3;
const WORD = /^[\w/.-]{1,60}$/;
// "at name (path:1:2)" in Hermes and V8, and "name@path:1:2" in Safari and Firefox.
const FRAME =
  /^\s*(?:at (?:async |new )?(?:(\S+) .*?)?|([^\s@]*)@)\S*?([\w.-]+)(?:\?\S*?)?(:\d+:\d+)\)?$/;
const LONGEST_FRAME = 500;

// The lite SDK calls a lost request 'unknown'.
const OUT_OF_REACH = [
  'unknown',
  'unavailable',
  'deadline-exceeded',
  'cancelled',
  'auth/network-request-failed',
];

/** Whether an error means only that the server could not be reached. */
export const isOutOfReach = (error) => OUT_OF_REACH.includes(error?.code);

const wordOf = (value) => (WORD.test(value ?? '') ? String(value) : null);

function framesOf({ stack, message }) {
  return String(stack)
    .replace(message, '')
    .split('\n')
    .flatMap((line) => {
      const [, name, otherName, file, place] = FRAME.exec(line.slice(0, LONGEST_FRAME)) ?? [];
      return file ? `${name || otherName || '?'} ${file}${place}` : [];
    })
    .slice(0, MOST_FRAMES);
}

/** Gives { name, code, frames, cause } of anything that was thrown. */
export function describeFailure(error, causesLeft = MOST_CAUSES) {
  const { name, code, cause } = Object(error);
  return {
    name: wordOf(name),
    code: wordOf(code),
    frames: framesOf(Object(error)),
    cause: cause && causesLeft > 0 ? describeFailure(cause, causesLeft - 1) : null,
  };
}
