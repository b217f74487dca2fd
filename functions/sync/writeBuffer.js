/**
 * Firestore requires a transaction's reads to precede its writes. The buffer
 * holds writes until `flush`, and reads see them.
 */
export const createWriteBuffer = transaction => {
  const dataByPath = new Map();
  const writtenRefsByPath = new Map();

  const prefetch = async refs => {
    const missingRefs = refs.filter(ref => !dataByPath.has(ref.path));
    if (missingRefs.length > 0) {
      for (const snapshot of await transaction.getAll(...missingRefs)) {
        dataByPath.set(snapshot.ref.path, snapshot.data() ?? null);
      }
    }
  };

  return {
    prefetch,
    get: async ref => {
      await prefetch([ref]);
      return dataByPath.get(ref.path);
    },
    set: (ref, data) => {
      dataByPath.set(ref.path, data);
      writtenRefsByPath.set(ref.path, ref);
    },
    flush: () =>
      writtenRefsByPath.forEach((ref, path) =>
        transaction.set(ref, dataByPath.get(path)),
      ),
  };
};
