import { mergeRecords } from '@chalkbill/core';

import { createTestStore } from '../../../test/support/testStore.js';
import { selectProfile } from '../../store/index.js';
import { createProfile, updateProfile } from './index.js';

const onboardAt = async (date, name) => {
  const { store } = await createTestStore({
    profile: { name },
    getTime: () => Date.parse(date),
  });
  return selectProfile(store.getState());
};

test('Onboarding does not replace a profile that arrived meanwhile', async () => {
  const { store } = await createTestStore();
  await store.dispatch(
    createProfile({ name: 'Blank', trade: 'other', currency: 'EUR' }),
  );
  expect(selectProfile(store.getState()).name).toBe('Brush & Co');
});

test('a later Onboarding on another phone loses the merge', async () => {
  const original = await onboardAt('2027-01-01', 'Original');
  const later = await onboardAt('2027-06-01', 'Blank');
  expect(mergeRecords(original, later).name).toBe('Original');
});

test('the next number cannot go back into used numbers', async () => {
  const { store } = await createTestStore({ profile: { nextInvoiceNo: 40 } });
  await expect(
    store.dispatch(updateProfile({ nextInvoiceNo: 39 })),
  ).rejects.toMatchObject({ code: 'number-used' });
});

test.each([
  [{ taxRatePct: 0 }, 10, 'Tax Invoice'],
  [{ taxRatePct: 10 }, 0, ''],
  [{ taxRatePct: 0, invoiceTitle: 'Bill' }, 10, 'Bill'],
])(
  'an Australian profile %j changed to rate %d has the invoice title %j',
  async (profile, taxRatePct, expected) => {
    const locale = {
      getLocale: () => 'en-AU',
      getRegion: () => 'AU',
      getCurrency: () => 'AUD',
    };
    const { store } = await createTestStore({ profile, services: { locale } });

    await store.dispatch(updateProfile({ taxRatePct }));

    expect(selectProfile(store.getState()).invoiceTitle).toBe(expected);
  },
);
