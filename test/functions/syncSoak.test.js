import { playSchedule } from '../soak/schedule.js';
import {
  callFunction,
  closeAdmin,
  createUser,
  getAdmin,
} from '../support/index.js';

afterAll(closeAdmin);

const createEmulatorServer = async ({ now }) => {
  const user = await createUser();
  return {
    uid: user.uid,
    services: { firestore: getAdmin().firestore, now },
    // A schedule runs in simulated time, which the emulator cannot follow.
    handleSync: async request => ({
      ...(await callFunction('sync', request, user)),
      serverTime: now(),
    }),
  };
};

test.each([1, 2, 3, 4, 5])(
  'schedule %i holds against the emulated sync function',
  async seed => {
    const { violations } = await playSchedule(seed, {
      createServer: createEmulatorServer,
    });

    expect(violations).toEqual([]);
  },
);
