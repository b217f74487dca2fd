/**
 * An in-memory AsyncStorage v3 named store. `beforeWrite(entries)` runs before
 * each batch, with null for a removed key; if it throws, nothing is written.
 */
export const createMemoryStorage = (initialValues = {}) => {
  const values = new Map(Object.entries(initialValues));
  const readText = key => values.get(key) ?? null;

  const storage = {
    values,
    beforeWrite: null,
    getAllKeys: async () => [...values.keys()],
    getItem: async key => readText(key),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, readText(key)])),
    setItem: (key, text) => storage.setMany({ [key]: text }),
    setMany: async entries => {
      await storage.beforeWrite?.(entries);
      Object.entries(entries).forEach(([key, text]) => values.set(key, text));
    },
    removeItem: key => storage.removeMany([key]),
    removeMany: async keys => {
      await storage.beforeWrite?.(
        Object.fromEntries(keys.map(key => [key, null])),
      );
      keys.forEach(key => values.delete(key));
    },
  };
  return storage;
};
