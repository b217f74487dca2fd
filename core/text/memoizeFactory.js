/** Caches the result of `factory` by its string arguments. For Intl formatters and schemas, which are slow to build. */
export const memoizeFactory = factory => {
  const cache = new Map();
  return (...args) => {
    const key = args.join('|');
    if (!cache.has(key)) {
      cache.set(key, factory(...args));
    }
    return cache.get(key);
  };
};
