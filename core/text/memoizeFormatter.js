/** Caches `createFormatter` by its string arguments; Intl constructors are slow on Hermes. */
export const memoizeFormatter = createFormatter => {
  const cache = new Map();
  return (...args) => {
    const key = args.join('|');
    if (!cache.has(key)) {
      cache.set(key, createFormatter(...args));
    }
    return cache.get(key);
  };
};
