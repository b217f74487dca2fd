import { mapBatches } from '../records/index.js';

/**
 * Reports an export of `stepCount` steps as one `onProgress(doneSteps, stepCount)`.
 * Reading the records is the first step, and each call of `mapBatches` is another.
 */
export const createExportProgress = ({ stepCount, onProgress }) => {
  let stepIndex = 0;
  const reportStepProgress = (doneCount, totalCount) =>
    onProgress?.(stepIndex + doneCount / totalCount, stepCount);
  const mapStepBatches = (items, mapBatch) => {
    stepIndex += 1;
    return mapBatches(items, mapBatch, { onProgress: reportStepProgress });
  };
  return { reportStepProgress, mapBatches: mapStepBatches };
};
