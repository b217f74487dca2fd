// The queue names the records that the server has not acknowledged. A page is
// {id, revisions}, where `revisions` maps "collection/id" to the revision at
// which that record last changed. A record is on at most one page.

const MAX_PAGE_ENTRIES = 1000;

export const EMPTY_QUEUE = { pageIds: [], count: 0, revision: 0 };

const toPath = (collection, id) => `${collection}/${id}`;

const toEntry = (path, revision) => {
  const [collection] = path.split('/', 1);
  return { collection, id: path.slice(collection.length + 1), revision };
};

export const isQueuePage = value =>
  typeof value === 'object' && Object.values(value).every(Number.isInteger);

/** A copy-on-write view of the queue, discarded if its transaction fails. */
export const createQueueDraft = (queue, storedPages) => {
  const pages = storedPages.map(page => ({ ...page }));
  const changedPages = new Set();
  let { count, revision } = queue;
  let lastPageSize = Object.keys(pages.at(-1)?.revisions ?? {}).length;

  const findPage = path => pages.find(page => path in page.revisions);

  const editRevisions = page => {
    if (!changedPages.has(page)) {
      page.revisions = { ...page.revisions };
      changedPages.add(page);
    }
    return page.revisions;
  };

  const allocateEntry = () => {
    if (pages.length === 0 || lastPageSize >= MAX_PAGE_ENTRIES) {
      pages.push({ id: revision, revisions: {} });
      lastPageSize = 0;
    }
    lastPageSize += 1;
    count += 1;
    return pages.at(-1);
  };

  const enqueue = (collection, id) => {
    const path = toPath(collection, id);
    revision += 1;
    editRevisions(findPage(path) ?? allocateEntry())[path] = revision;
  };

  const acknowledge = entry => {
    const path = toPath(entry.collection, entry.id);
    const page = findPage(path);
    if (page && page.revisions[path] === entry.revision) {
      delete editRevisions(page)[path];
      count -= 1;
    }
  };

  const getEntry = (collection, id) => {
    const path = toPath(collection, id);
    const page = findPage(path);
    return page ? toEntry(path, page.revisions[path]) : null;
  };

  const listEntries = ({ limit = Infinity, filter = () => true } = {}) => {
    const entries = [];
    for (const page of pages) {
      if (entries.length >= limit) {
        break;
      }
      const pageEntries = Object.keys(page.revisions).map(path =>
        toEntry(path, page.revisions[path]),
      );
      entries.push(...pageEntries.filter(filter));
    }
    return entries.slice(0, limit);
  };

  const buildResult = () => {
    const isRemoved = page =>
      changedPages.has(page) && Object.keys(page.revisions).length === 0;
    const remainingPages = pages.filter(page => !isRemoved(page));
    return {
      queue: { pageIds: remainingPages.map(page => page.id), count, revision },
      pages: remainingPages,
      pageWrites: [...changedPages].map(page => [
        page.id,
        isRemoved(page) ? null : page.revisions,
      ]),
    };
  };

  return { enqueue, acknowledge, getEntry, listEntries, buildResult };
};
