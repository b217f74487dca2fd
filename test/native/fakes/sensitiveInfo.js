/* eslint-env jest */
const itemsByService = new Map();

const getItems = service => {
  if (!itemsByService.has(service)) {
    itemsByService.set(service, new Map());
  }
  return itemsByService.get(service);
};

export const getItem = jest.fn(
  async (key, { service }) => getItems(service).get(key) ?? null,
);

export const setItem = jest.fn(async (key, value, { service }) => {
  getItems(service).set(key, { key, service, value, metadata: {} });
  return { metadata: {} };
});

export const deleteItem = jest.fn(async (key, { service }) =>
  getItems(service).delete(key),
);

export const clearService = jest.fn(async ({ service }) =>
  getItems(service).clear(),
);
