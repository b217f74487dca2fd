/** The default `mapItems` of an export. The app passes one that yields between batches. */
export const mapAllItems = async (items, mapItem) => items.map(mapItem);
