// `useAfterPaint(value, initial)` gives a value one frame late, so that slow work on it holds up no
// tap or key. A phone paints on a thread of its own, so React's deferring is enough.
export { useDeferredValue as useAfterPaint } from 'react';
