// An index is {count, pages}. Pages are sorted, and page i holds the summaries
// from its startKey up to that of page i + 1. `summaries` is absent until loaded.

const MAX_PAGE_SUMMARIES = 200;
// At most 450 KB in UTF-8.
const MAX_PAGE_CODE_UNITS = 150000;

const compareKeys = (left, right, { isDescending }) => {
  const order = Number(left > right) - Number(left < right);
  return isDescending ? -order : order;
};

/** Binary search: the number of `items` whose key sorts at or before `sortKey`. */
const findUpperBound = (items, getKey, sortKey, definition) => {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compareKeys(getKey(items[middle]), sortKey, definition) <= 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
};

export const findPage = (pages, sortKey, definition) => {
  const bound = findUpperBound(
    pages,
    page => page.startKey,
    sortKey,
    definition,
  );
  return pages[Math.max(0, bound - 1)];
};

const splitSummaries = summaries => {
  if (summaries.length === 0) {
    return [];
  }
  const isWithinLimits =
    summaries.length <= MAX_PAGE_SUMMARIES &&
    JSON.stringify(summaries).length <= MAX_PAGE_CODE_UNITS;
  if (isWithinLimits || summaries.length === 1) {
    return [summaries];
  }
  const middle = Math.ceil(summaries.length / 2);
  return [
    ...splitSummaries(summaries.slice(0, middle)),
    ...splitSummaries(summaries.slice(middle)),
  ];
};

const createPage = (id, summaries, { getSortKey }) => ({
  id,
  startKey: getSortKey(summaries[0]),
  summaries,
});

export const sortByKey = (items, definition) =>
  items
    .map(item => ({ item, sortKey: definition.getSortKey(item) }))
    .sort((left, right) => compareKeys(left.sortKey, right.sortKey, definition))
    .map(({ item }) => item);

export const buildIndex = (summaries, definition) => ({
  count: summaries.length,
  pages: splitSummaries(sortByKey(summaries, definition)).map((part, id) =>
    createPage(id, part, definition),
  ),
});

/**
 * Applies `changes`, each {previous, next} with a summary or null, to an index
 * whose affected pages are loaded. `pageWrites` lists [pageId, summaries], with
 * null for a removed page.
 */
export const updateIndex = (index, changes, definition) => {
  const { getSortKey } = definition;
  const currentPages =
    index.pages.length > 0
      ? index.pages
      : [{ id: 0, startKey: '', summaries: [] }];
  const drafts = new Map();
  const getDraft = summary => {
    const page = findPage(currentPages, getSortKey(summary), definition);
    if (!drafts.has(page.id)) {
      drafts.set(page.id, [...page.summaries]);
    }
    return drafts.get(page.id);
  };

  let { count } = index;
  for (const { previous, next } of changes) {
    if (previous) {
      const draft = getDraft(previous);
      draft.splice(draft.indexOf(previous), 1);
      count -= 1;
    }
    if (next) {
      const draft = getDraft(next);
      const sortKey = getSortKey(next);
      draft.splice(
        findUpperBound(draft, getSortKey, sortKey, definition),
        0,
        next,
      );
      count += 1;
    }
  }

  let nextPageId = Math.max(...currentPages.map(page => page.id)) + 1;
  const pageWrites = new Map();
  const pages = currentPages.flatMap(page => {
    if (!drafts.has(page.id)) {
      return [page];
    }
    pageWrites.set(page.id, null);
    return splitSummaries(drafts.get(page.id)).map((summaries, partIndex) => {
      const id = partIndex === 0 ? page.id : nextPageId++;
      pageWrites.set(id, summaries);
      return createPage(id, summaries, definition);
    });
  });
  return {
    index: drafts.size > 0 ? { count, pages } : index,
    pageWrites: [...pageWrites],
  };
};
