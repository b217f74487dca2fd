import { createTestStore } from '../../../test/support/testStore.js';
import { deletePrice, listPrices, savePrice, savePrices } from './index.js';

const TAP = {
  description: 'Replace tap',
  unit: 'each',
  unitPrice: 4500,
  currency: 'USD',
};

test('renaming a price replaces its entry and keeps its use count', async () => {
  const { store } = await createTestStore();
  const { id } = await store.dispatch(savePrice({ ...TAP, useCount: 3 }));
  await store.dispatch(savePrice({ ...TAP, id, description: 'Fit mixer' }));
  expect(await store.dispatch(listPrices())).toMatchObject([
    { description: 'Fit mixer', useCount: 3 },
  ]);
});

test('saving a list twice adds nothing', async () => {
  const { store } = await createTestStore();
  await store.dispatch(savePrices([TAP]));
  await store.dispatch(savePrices([TAP]));
  expect(await store.dispatch(listPrices())).toHaveLength(1);
});

test('a deleted price can be added again', async () => {
  const { store } = await createTestStore();
  await store.dispatch(deletePrice((await store.dispatch(savePrice(TAP))).id));
  await store.dispatch(savePrice({ ...TAP, unitPrice: 5000 }));
  expect(await store.dispatch(listPrices())).toMatchObject([
    { unitPrice: 5000 },
  ]);
});
