import { createMutex } from '../../src/repositories/index.js';

/**
 * The part of the Admin SDK's Firestore that sync uses, in memory. Transactions
 * are serial and atomic. `textsByPath` holds each document as JSON.
 */
export const createMemoryFirestore = () => {
  const textsByPath = new Map();
  const runExclusive = createMutex();

  const readSnapshot = ref => {
    const text = textsByPath.get(ref.path);
    const getData = () => (text === undefined ? undefined : JSON.parse(text));
    return {
      ref,
      exists: text !== undefined,
      data: getData,
      get: field => getData()?.[field],
    };
  };

  const getAll = async (...refs) => refs.map(readSnapshot);

  const createDocumentRef = path => {
    const ref = {
      path,
      collection: name => createCollectionRef(`${path}/${name}`),
      get: async () => readSnapshot(ref),
      set: async data => textsByPath.set(path, JSON.stringify(data)),
    };
    return ref;
  };

  const createQuery = listRows => ({
    where: (field, operator, value) => {
      if (operator !== '>') {
        throw new Error(`operator is ${operator}; only > is implemented.`);
      }
      return createQuery(() => listRows().filter(row => row[field] > value));
    },
    orderBy: field =>
      createQuery(() =>
        listRows().sort((left, right) => left[field] - right[field]),
      ),
    limit: count => createQuery(() => listRows().slice(0, count)),
    get: async () => ({ docs: listRows().map(row => ({ data: () => row })) }),
  });

  const createCollectionRef = path => ({
    ...createQuery(() =>
      [...textsByPath]
        .filter(([documentPath]) => documentPath.startsWith(`${path}/`))
        .map(([, text]) => JSON.parse(text)),
    ),
    doc: id => createDocumentRef(`${path}/${id}`),
  });

  const runTransaction = update =>
    runExclusive(async () => {
      const writes = new Map();
      const readBeforeWrites = (...refs) => {
        if (writes.size > 0) {
          throw new Error(`Read of ${refs[0].path} follows a write.`);
        }
        return getAll(...refs);
      };
      const stageWrite = (ref, data) =>
        writes.set(ref.path, JSON.stringify(data));
      const result = await update({
        get: async ref => (await readBeforeWrites(ref))[0],
        getAll: readBeforeWrites,
        set: stageWrite,
        create: stageWrite,
      });
      writes.forEach((text, path) => textsByPath.set(path, text));
      return result;
    });

  return {
    textsByPath,
    collection: createCollectionRef,
    getAll,
    runTransaction,
  };
};
