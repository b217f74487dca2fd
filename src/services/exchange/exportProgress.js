import { mapBatches } from '../records/index.js';

/**
 * Reports an export of `stepCount` steps as one `onProgress(doneSteps, stepCount)`.
 * Reading the records is the first step, and each call of `mapItems` is another.
 */
export const createExportProgress = ({ stepCount, onProgress }) => {
  let stepIndex = 0;
  const reportStepProgress = (doneCount, totalCount) =>
    onProgress?.(stepIndex + doneCount / totalCount, stepCount);
  const mapItems = (items, mapItem) => {
    stepIndex += 1;
    return mapBatches(items, batch => batch.map(mapItem), {
      onProgress: reportStepProgress,
    });
  };
  return { reportStepProgress, mapItems };
};
