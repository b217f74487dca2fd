// Phone A saves from a form that it opened before phone B's edit arrived.
import { PROFILE_ID } from '@chalkbill/core';

import { saveClient } from '../../src/services/clients/index.js';
import { savePrice } from '../../src/services/prices/index.js';
import { updateProfile } from '../../src/services/profile/index.js';
import {
  createTwoPhones,
  installAdvancingClock,
  listNotices,
  readRecord,
  syncInOrder,
} from './phones.js';

const PRICE = {
  description: 'Replace tap',
  unit: 'each',
  unitPrice: 4500,
  currency: 'USD',
};

let phoneA;
let phoneB;

const saveAndSync = async (phone, thunk) => {
  const record = await phone.dispatch(thunk);
  await syncInOrder(phone, phoneA, phoneB);
  return record;
};

beforeEach(async () => {
  installAdvancingClock();
  ({ phoneA, phoneB } = await createTwoPhones());
});

test('a client edit that is overwritten is kept as a lost edit', async () => {
  const opened = await saveAndSync(phoneA, saveClient({ name: 'Ann Lee' }));
  await saveAndSync(phoneB, saveClient({ ...opened, phone: '555 0101' }));

  await saveAndSync(phoneA, saveClient({ ...opened, phone: '555 0202' }));

  expect(listNotices(phoneB)).toMatchObject([{ kind: 'lostEdit' }]);
});

test.each([
  ['a new amount', { unitPrice: 6000 }],
  ['a new description', { description: 'Fit mixer' }],
])(
  'a price edit overwritten by %s is kept as a lost edit',
  async (_, changes) => {
    const opened = await saveAndSync(phoneA, savePrice(PRICE));
    await saveAndSync(phoneB, savePrice({ ...opened, unitPrice: 5000 }));

    await saveAndSync(phoneA, savePrice({ ...opened, ...changes }));

    expect(listNotices(phoneB)).toMatchObject([{ kind: 'lostEdit' }]);
  },
);

describe("after phone B changes the profile's phone number", () => {
  let openedProfile;

  beforeEach(async () => {
    openedProfile = await readRecord(phoneA, 'profile', PROFILE_ID);
    await saveAndSync(phoneB, updateProfile({ phone: '555 0101' }));
  });

  test('a save of the same field makes that a lost edit', async () => {
    await saveAndSync(
      phoneA,
      updateProfile({ phone: '555 0202' }, { openedProfile }),
    );

    expect(listNotices(phoneB)).toMatchObject([{ kind: 'lostEdit' }]);
  });

  test('a save of another field keeps both, with no notice', async () => {
    await saveAndSync(
      phoneA,
      updateProfile({ name: 'Alder' }, { openedProfile }),
    );

    expect(await readRecord(phoneB, 'profile', PROFILE_ID)).toMatchObject({
      name: 'Alder',
      phone: '555 0101',
    });
    expect(listNotices(phoneB)).toEqual([]);
  });
});
