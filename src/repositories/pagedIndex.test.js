import fc from 'fast-check';

import { buildIndex, findPage, sortByKey, updateIndex } from './pagedIndex.js';

const getSortKey = ({ rank, id }) => `${rank}/${id}`;

const batchesArbitrary = fc.array(
  fc.uniqueArray(fc.record({ id: fc.nat(900), rank: fc.option(fc.nat(50)) }), {
    selector: ({ id }) => id,
    maxLength: 300,
    size: 'max',
  }),
  { maxLength: 8, size: 'max' },
);

/** Applies each batch (a null rank deletes), and replays its page writes into a map. */
const applyBatches = (batches, definition) => {
  let index = buildIndex([], definition);
  const summariesById = new Map();
  const storedPages = new Map();
  for (const batch of batches) {
    const changes = batch.map(summary => {
      const previous = summariesById.get(summary.id) ?? null;
      const next = summary.rank === null ? null : summary;
      summariesById.set(summary.id, next);
      return { previous, next };
    });
    const update = updateIndex(index, changes, definition);
    index = update.index;
    update.pageWrites.forEach(([id, summaries]) =>
      storedPages.set(id, summaries),
    );
  }
  return {
    index,
    storedPages,
    summaries: [...summariesById.values()].filter(Boolean),
  };
};

describe.each([false, true])('an index with isDescending %s', isDescending => {
  const definition = { getSortKey, isDescending };
  const assertProperty = check =>
    fc.assert(
      fc.property(batchesArbitrary, batches =>
        check(applyBatches(batches, definition)),
      ),
      { seed: 4, numRuns: 25 },
    );

  test('stores exactly the live summaries, in order', () => {
    assertProperty(({ index, storedPages, summaries }) => {
      expect(index.pages.flatMap(({ id }) => storedPages.get(id))).toEqual(
        sortByKey(summaries, definition),
      );
    });
  });

  test('finds the page of every summary by its sort key', () => {
    assertProperty(({ index, summaries }) => {
      const misplaced = summaries.filter(
        summary =>
          !findPage(
            index.pages,
            getSortKey(summary),
            definition,
          ).summaries.includes(summary),
      );
      expect(misplaced).toEqual([]);
    });
  });
});

test('splits a page of a few very long summaries by size', () => {
  const summaries = Array.from({ length: 60 }, (_, id) => ({
    id,
    rank: 0,
    text: '語'.repeat(10000),
  }));
  const { pages } = buildIndex(summaries, { getSortKey });
  const sizes = pages.map(page =>
    Buffer.byteLength(JSON.stringify(page.summaries)),
  );
  expect(Math.max(...sizes)).toBeLessThan(500000);
});
