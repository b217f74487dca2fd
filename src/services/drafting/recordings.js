const WAVEFORM_BAR_COUNT = 36;

// In dBFS. A quiet room meters below this; speech at arm's length, well above.
const SILENCE_THRESHOLD_DB = -45;
const WAVEFORM_FLOOR_DB = -60;

/** Maps a dBFS level to a bar height from 0 to 1. Squaring spreads out speech levels. */
const toBarHeight = levelDb =>
  Math.min(1, Math.max(0, 1 - levelDb / WAVEFORM_FLOOR_DB)) ** 2;

/** Resamples `levelsDb` to WAVEFORM_BAR_COUNT bars, each the peak of its interval. */
const resampleLevels = levelsDb => {
  const samplesPerBar = levelsDb.length / WAVEFORM_BAR_COUNT;
  return Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) => {
    const samples = levelsDb.slice(
      Math.floor(index * samplesPerBar),
      Math.ceil((index + 1) * samplesPerBar),
    );
    return toBarHeight(Math.max(WAVEFORM_FLOOR_DB, ...samples));
  });
};

/** The latest levels as bars, left-padded with silence so that they scroll in. */
export const getLiveBarHeights = levelsDb =>
  [
    ...Array(WAVEFORM_BAR_COUNT).fill(0),
    ...levelsDb.slice(-WAVEFORM_BAR_COUNT).map(toBarHeight),
  ].slice(-WAVEFORM_BAR_COUNT);

/** Adds to the recorder's `file` what its metering showed. */
export const createRecording = (file, { durationMs, levelsDb }) => ({
  ...file,
  durationMs,
  barHeights: resampleLevels(levelsDb),
  isSilent: levelsDb.every(levelDb => levelDb < SILENCE_THRESHOLD_DB),
});
