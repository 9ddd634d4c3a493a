// Derivations that are worked out once for each version of their source.

/** Remembers `derive(source)` for as long as that source object lives. */
export function weakMemo(derive) {
  const known = new WeakMap();
  return (source) => {
    if (!known.has(source)) known.set(source, derive(source));
    return known.get(source);
  };
}
