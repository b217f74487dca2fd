export const splitIntoBatches = (items, batchSize) =>
  Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );

/** Lets pending touches and renders run between two batches of a long job. */
export const yieldToEventLoop = () =>
  new Promise(resolve => setTimeout(resolve, 0));
