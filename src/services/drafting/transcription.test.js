import { createTestStore } from '../../../test/support/testStore.js';
import { transcribeAudio } from './index.js';

test('transcribes a stored recording whose uri has not loaded', async () => {
  const readBase64 = jest.fn().mockResolvedValue('AAAA');
  const { store } = await createTestStore({
    services: {
      api: { transcribe: async () => ({ transcript: 'two coats' }) },
      files: { readBase64 },
      mediaStore: { getUri: async id => `file:///${id}` },
    },
  });

  await store.dispatch(
    transcribeAudio({ audioId: 'a.m4a', uri: null, mimeType: 'audio/mp4' }),
  );

  expect(readBase64).toHaveBeenCalledWith('file:///a.m4a');
});
