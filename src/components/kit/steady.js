// Forms draw on every key, and hand their controls new handlers each time.
import mapValues from 'lodash/mapValues.js';
import memoize from 'lodash/memoize.js';
import { memo, useInsertionEffect, useState } from 'react';

function createRelays(first) {
  let latest = first;
  const relayOf = memoize(
    (name) =>
      (...inputs) =>
        latest[name](...inputs),
  );
  return {
    follow: (props) => void (latest = props),
    apply: (props) =>
      mapValues(props, (value, name) => (value && /^on[A-Z]/.test(name) ? relayOf(name) : value)),
  };
}

/** Like `memo`, but a new `on…` handler is no reason to redraw: the latest one is called. */
export function steady(Component) {
  const Remembered = memo(Component);
  return function Steady(props) {
    const [relays] = useState(() => createRelays(props));
    useInsertionEffect(() => relays.follow(props));
    return <Remembered {...relays.apply(props)} />;
  };
}
