/** The default `mapBatches` of an export. The app passes one that yields between batches. */
export const mapSingleBatch = async (items, mapBatch) =>
  items.length > 0 ? mapBatch(items) : [];
