import { playSchedule, playSchedules } from './schedule.js';

describe('a short seeded run', () => {
  let result;

  beforeAll(async () => {
    result = await playSchedules({ firstSeed: 1, count: 100 });
  }, 300000);

  test('violates no invariant', () => {
    expect(result.failures).toEqual([]);
  });

  test.each([
    'kills',
    'dropped requests',
    'dropped replies',
    'repeated requests',
    'reordered messages',
    'action: convert',
    'action: recordPayment',
    'action: recordRefund',
    'notice: duplicateNumber',
    'notice: lostEdit',
    'notice: renumbered',
    'notice: undeleted',
  ])('includes %s', eventName => {
    expect(result.eventCounts[eventName]).toBeGreaterThan(0);
  });
});

test('a seed reproduces its schedule', async () => {
  expect(await playSchedule(7)).toEqual(await playSchedule(7));
});
