import { createRecording, getLiveBarHeights } from './recordings.js';

const FILE = { uri: 'file:///note.m4a', mimeType: 'audio/mp4' };

const createFromLevels = levelsDb =>
  createRecording(FILE, { durationMs: 1000, levelsDb });

test.each([
  ['room noise', [-160, -58, -52], true],
  ['no metering samples', [], true],
  ['one word', [-58, -24, -58], false],
])('classifies %s', (_, levelsDb, isSilent) => {
  expect(createFromLevels(levelsDb).isSilent).toBe(isSilent);
});

test('keeps a brief peak when resampling a three-minute recording', () => {
  const levelsDb = [...Array(1799).fill(-160), -30];
  expect(createFromLevels(levelsDb).barHeights).toEqual([
    ...Array(35).fill(0),
    0.25,
  ]);
});

test('puts the newest live level last', () => {
  expect(getLiveBarHeights([-30, 0]).slice(-3)).toEqual([0, 0.25, 1]);
});
