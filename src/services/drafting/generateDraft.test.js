import {
  LIMITS,
  UserFacingError,
  createPrice,
  getBase64Length,
} from '@chalkbill/core';

import { createTestStore } from '../../../test/support/testStore.js';
import { saveClient } from '../clients/index.js';
import { savePrices } from '../prices/index.js';
import { EMPTY_JOB, assertUsableJob, generateDraft } from './index.js';

const TEXT_JOB = { ...EMPTY_JOB, text: 'repaint 2 bedrooms' };
const RECORDING = { audioId: 'a.m4a', mimeType: 'audio/mp4', isSilent: false };
const SILENT_RECORDING = { ...RECORDING, isSilent: true };
const REPLY = {
  lines: [
    {
      description: 'Paint bedroom walls',
      quantity: 2,
      unit: 'room',
      unitPrice: 42500,
      priceSource: 'suggested',
    },
  ],
  scopeOfWork: 'Two coats in two bedrooms.',
  notices: [],
  assumptions: [],
  extras: [],
};

const launchApp = async ({ storage, base64 = '/9j/AAAA' } = {}) => {
  const api = {
    generateDocument: jest.fn().mockResolvedValue(REPLY),
    transcribe: jest.fn().mockResolvedValue({ transcript: 'and the hallway' }),
  };
  const app = await createTestStore({
    storage,
    services: {
      api,
      files: { readBase64: async () => base64 },
      mediaStore: {
        getUri: async id => (id === 'missing.jpg' ? null : `file:///${id}`),
      },
    },
  });
  return {
    ...app,
    api,
    listRequests: () => api.generateDocument.mock.calls.flat(),
    runGeneration: (job, options) =>
      app.store.dispatch(
        generateDraft(job, {
          signal: new AbortController().signal,
          onStage: () => {},
          onTranscript: () => {},
          ...options,
        }),
      ),
  };
};

test('builds an unnumbered draft that keeps the job input', async () => {
  const app = await launchApp();
  const { document } = await app.runGeneration(TEXT_JOB);
  expect(document).toMatchObject({
    number: '',
    aiGenerated: true,
    notes: REPLY.scopeOfWork,
    lines: REPLY.lines,
    jobInput: { text: TEXT_JOB.text },
  });
});

test('transcribes a recording made offline before drafting', async () => {
  const app = await launchApp();
  const stages = [];
  await app.runGeneration(
    { ...EMPTY_JOB, recording: RECORDING },
    { onStage: stage => stages.push(stage) },
  );
  expect(stages).toEqual(['transcribing', 'preparing', 'drafting']);
  expect(app.listRequests()[0].transcript).toBe('and the hallway');
});

test('sends only the prices that relate to the job', async () => {
  const app = await launchApp();
  const prices = ['Paint bedroom walls', 'Unblock drain'].map(description =>
    createPrice({ description, unit: '', unitPrice: 100, currency: 'USD' }, 1),
  );
  await app.store.dispatch(savePrices(prices));
  await app.runGeneration(TEXT_JOB);
  expect(app.listRequests()[0].priceBook).toEqual([
    { description: 'Paint bedroom walls', unit: '', unitPrice: 100 },
  ]);
});

test('sends nothing of the client', async () => {
  const app = await launchApp();
  const { id } = await app.store.dispatch(saveClient({ name: 'Ann Lee' }));
  await app.runGeneration({ ...TEXT_JOB, clientId: id });
  expect(JSON.stringify(app.listRequests()[0])).not.toMatch(
    new RegExp(`Ann Lee|${id}`),
  );
});

test('sends no generation once aborted during transcription', async () => {
  const app = await launchApp();
  const controller = new AbortController();
  await expect(
    app.runGeneration(
      { ...EMPTY_JOB, recording: RECORDING },
      { signal: controller.signal, onStage: () => controller.abort() },
    ),
  ).rejects.toThrow('aborted');
  expect(app.listRequests()).toEqual([]);
});

describe('after a timeout and a relaunch', () => {
  const getRequestIds = async nextJob => {
    const firstApp = await launchApp();
    firstApp.api.generateDocument.mockRejectedValue(
      new UserFacingError('timeout', 'That took too long.'),
    );
    await Promise.allSettled([firstApp.runGeneration(TEXT_JOB)]);
    const secondApp = await launchApp({ storage: firstApp.storage });
    await secondApp.runGeneration(nextJob);
    return [firstApp, secondApp].map(app => app.listRequests()[0].requestId);
  };

  test('the same job reuses its request id', async () => {
    const [firstId, secondId] = await getRequestIds(TEXT_JOB);
    expect(secondId).toBe(firstId);
  });

  test.each([
    { text: 'paint 3' },
    { type: 'invoice' },
    { photoIds: ['p.jpg'] },
  ])('a job changed by %j takes a new request id', async changes => {
    const [firstId, secondId] = await getRequestIds({
      ...TEXT_JOB,
      ...changes,
    });
    expect(secondId).not.toBe(firstId);
  });
});

describe('bad input', () => {
  test('refuses a job that is only a silent recording', () => {
    expect(() =>
      assertUsableJob({ ...EMPTY_JOB, recording: SILENT_RECORDING }),
    ).toThrow("Couldn't hear that.");
  });

  test('omits a silent recording beside text, with a notice', async () => {
    const app = await launchApp();
    const { review } = await app.runGeneration({
      ...TEXT_JOB,
      recording: SILENT_RECORDING,
    });
    expect(app.api.transcribe).not.toHaveBeenCalled();
    expect(review.notices).toMatchObject([{ code: 'silent-recording' }]);
  });

  test('refuses oversized audio before uploading it', async () => {
    const app = await launchApp({
      base64: 'A'.repeat(getBase64Length(LIMITS.audioBytes) + 4),
    });
    await expect(
      app.runGeneration({ ...EMPTY_JOB, recording: RECORDING }),
    ).rejects.toThrow('That recording is too large.');
    expect(app.api.transcribe).not.toHaveBeenCalled();
  });

  test('refuses a job whose photo file is missing', async () => {
    const app = await launchApp();
    await expect(
      app.runGeneration({ ...TEXT_JOB, photoIds: ['missing.jpg'] }),
    ).rejects.toMatchObject({ code: 'photo-missing' });
  });
});
