import { getPreset, listMentionedItems } from '@chalkbill/core';
import { createPresetLine, itemizeJob } from './itemizeJob.js';

export const STAND_IN_TRANSCRIPT =
  'The stand-in model cannot hear. Type what you said here.';

const CANNOT_SEE = 'The stand-in model cannot see, so the photos were not used';
const CANNOT_HEAR =
  'The stand-in model cannot hear, so the recording was not used';

const writeScopeOfWork = lines => {
  const tasks = lines.map(({ description }) =>
    description.replace(/^\p{Lu}(?=\p{Ll})/u, letter => letter.toLowerCase()),
  );
  return tasks.length > 0 ? `Scope of work: ${tasks.join('; ')}.` : '';
};

/** Answers a draft prompt. `job` is the JSON data of its user message. */
export const answerDraft = (job, { photoCount }) => {
  const { items, forgottenExtras } = getPreset(job.trade);
  const limitations = [
    ...(photoCount > 0 ? [CANNOT_SEE] : []),
    ...(job.jobText.includes(STAND_IN_TRANSCRIPT) ? [CANNOT_HEAR] : []),
  ];
  const described = itemizeJob(
    job.jobText.replace(STAND_IN_TRANSCRIPT, ''),
    job,
  );
  // An empty draft would hide the limitations, so one line of labor carries them.
  const lines =
    described.length === 0 && limitations.length > 0
      ? itemizeJob('labor', job)
      : described;
  const assumptions = lines.flatMap(line => line.assumption ?? []);
  const mentionedItems = lines.flatMap(line =>
    listMentionedItems(line.description, job.trade).slice(0, 1),
  );

  return {
    lines: lines.map(line => ({ ...line, quote: job.jobText })),
    assumptions: [...new Set([...limitations, ...assumptions])],
    scopeOfWork: writeScopeOfWork(described),
    extras: items
      .filter(
        item =>
          forgottenExtras.includes(item.description) &&
          !mentionedItems.includes(item),
      )
      .map(item => createPresetLine(item, job)),
  };
};
