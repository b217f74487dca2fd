import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { HOST } from '../../dev/addresses.js';
import { readModelSettings } from '../../dev/launcher/modelSettings.js';
import { startModelServer } from '../../dev/model/modelServer.js';
import { createDraftingModel } from '../../functions/clients/draftingModel.js';
import { createOpenAiEndpoint } from '../../functions/clients/openAiEndpoint.js';
import { checkTarget, printTable } from '../bench/output.js';
import { evaluateEndpoint } from './evaluateEndpoint.js';
import { isNoteReadCorrectly } from './scoring.js';

const HELD_OUT_TARGET_PCT = 95;

const readNotes = fileName =>
  JSON.parse(readFileSync(new URL(fileName, import.meta.url), 'utf8')).notes;

const reportDevelopmentNotes = notes => {
  const misread = notes.filter(note => !isNoteReadCorrectly(note));
  console.log(
    `readLines, development notes (tuned on): ${
      notes.length - misread.length
    } of ${notes.length}`,
  );
  misread.forEach(note =>
    console.log(`  misread: ${JSON.stringify(note.text)}`),
  );
};

// Only the aggregate is printed, so that nobody tunes the reader to these notes.
const reportHeldOutNotes = notes => {
  const correctCount = notes.filter(isNoteReadCorrectly).length;
  checkTarget(
    `readLines, held-out notes (${correctCount} of ${notes.length})`,
    (100 * correctCount) / notes.length,
    { atLeast: HELD_OUT_TARGET_PCT, unit: '%' },
  );
};

const reportEndpoint = async (title, settings, notes) => {
  const draftingModel = createDraftingModel(
    createOpenAiEndpoint(() => settings),
  );
  const figures = await evaluateEndpoint(draftingModel, notes);
  printTable(
    title,
    Object.entries(figures).map(([figure, value]) => ({ figure, value })),
  );
};

const reportStandIn = async notes => {
  const server = await startModelServer({ port: 0 });
  try {
    await reportEndpoint(
      "Drafts from the stand-in. These check the pipeline; they are not a model's quality.",
      {
        baseUrl: `http://${HOST}:${server.port}/v1`,
        apiKey: 'stand-in',
        model: 'stand-in',
      },
      notes,
    );
  } finally {
    await server.close();
  }
};

const { values: options } = parseArgs({
  options: { 'development-only': { type: 'boolean' } },
});
const developmentNotes = readNotes('developmentNotes.json');
const heldOutNotes = options['development-only']
  ? []
  : readNotes('heldOutNotes.json');

reportDevelopmentNotes(developmentNotes);
if (heldOutNotes.length > 0) {
  reportHeldOutNotes(heldOutNotes);
}

const allNotes = [...developmentNotes, ...heldOutNotes];
const { drafting } = readModelSettings();
if (drafting) {
  await reportEndpoint(`Drafts from ${drafting.model}`, drafting, allNotes);
} else {
  await reportStandIn(allNotes);
}
