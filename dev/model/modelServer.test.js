import {
  TRADES,
  buildDraftPrompt,
  createDraftingContext,
  generateRequestSchema,
  getExampleText,
  groundDraft,
} from '@chalkbill/core';
import { createDraftingModel } from '../../functions/clients/draftingModel.js';
import { createOpenAiEndpoint } from '../../functions/clients/openAiEndpoint.js';
import { STAND_IN_TRANSCRIPT } from './answerDraft.js';
import { createModelControl } from './modelControl.js';
import { startModelServer } from './modelServer.js';

let server;
let control;
let draftingModel;

beforeAll(async () => {
  server = await startModelServer({ port: 0 });
  const origin = `http://127.0.0.1:${server.port}`;
  control = createModelControl(origin);
  draftingModel = createDraftingModel(
    createOpenAiEndpoint(() => ({
      baseUrl: `${origin}/v1`,
      apiKey: 'test',
      model: 'test',
    })),
  );
});

afterAll(() => server.close());

const draftJob = async fields => {
  const context = createDraftingContext(
    generateRequestSchema.parse({
      requestId: 'request',
      trade: 'painting',
      currency: 'USD',
      taxRatePct: 0,
      ...fields,
    }),
  );
  const { content } = await draftingModel.completePrompt(
    buildDraftPrompt(context),
  );
  return groundDraft(content, context);
};

test.each(TRADES)('drafts the example for %s in full', async trade => {
  const { lines, notices } = await draftJob({
    trade,
    text: getExampleText(trade, 'USD'),
  });

  expect(
    lines.filter(line => line.unitPrice > 0).length,
  ).toBeGreaterThanOrEqual(3);
  expect(notices).toEqual([]);
});

test.each([
  ['roofing', 'Tear off and replace a 24 square shingle roof', [24, 24]],
  ['construction', 'Build a 12x16 deck', [192]],
  ['other', '3 hours of consulting', [3]],
])('in %s, takes the quantity from "%s"', async (trade, text, quantities) => {
  const { lines } = await draftJob({ trade, text });

  expect(lines.map(line => line.quantity)).toEqual(quantities);
});

test('leaves unknown work unpriced in a trade with no hourly rate', async () => {
  const { lines } = await draftJob({ trade: 'beauty', text: 'fit a wig' });

  expect(lines).toMatchObject([{ description: 'Fit a wig', unitPrice: null }]);
});

test('drafts nothing from nonsense', async () => {
  expect((await draftJob({ text: 'asdf qwerty' })).lines).toEqual([]);
});

test.each([
  ['see', { photos: [{ mimeType: 'image/jpeg', base64: '/9j/AAAA' }] }],
  ['hear', { transcript: STAND_IN_TRANSCRIPT }],
])('says that it cannot %s', async (verb, fields) => {
  expect((await draftJob(fields)).assumptions[0]).toContain(`cannot ${verb}`);
});

test('a script answers only a request that matches it', async () => {
  await control.scriptReply({ match: 'marker-a', refusal: 'No.' });

  await expect(draftJob({ text: 'paint a door' })).resolves.toHaveProperty(
    'lines',
  );
  await expect(draftJob({ text: 'marker-a' })).rejects.toMatchObject({
    code: 'model-refused',
  });
});

test('a script is used once', async () => {
  await control.scriptReply({ match: 'marker-b', content: { lines: [] } });
  await draftJob({ text: 'paint a door, marker-b' });

  expect(
    (await draftJob({ text: 'paint a door, marker-b' })).lines,
  ).toHaveLength(1);
});
