import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { renderWithProviders } from '../../../test/support/renderWithProviders.js';
import { createTestStore } from '../../../test/support/testStore.js';
import { setAiConsent } from '../../services/profile/index.js';
import { useVoiceNote } from './useVoiceNote.js';

const RECORDING = { uri: 'file:///note.m4a', mimeType: 'audio/mp4' };

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

test('two calls to transcribeRecording start one transcription', async () => {
  const readBase64 = jest.fn(() => new Promise(() => {}));
  const { store, services } = await createTestStore({
    services: {
      files: { readBase64 },
      permissions: { checkPermission: async () => 'granted' },
      settings: { aiProviderName: 'Test provider' },
    },
  });
  await store.dispatch(setAiConsent(true));
  let voiceNote;
  const Consumer = () => {
    voiceNote = useVoiceNote({ recording: RECORDING });
    return null;
  };
  renderWithProviders(
    <Provider store={store}>
      <QueryClientProvider client={new QueryClient()}>
        <Consumer />
      </QueryClientProvider>
    </Provider>,
    { services },
  );

  await act(async () => {
    voiceNote.transcribeRecording();
    voiceNote.transcribeRecording();
    await jest.advanceTimersByTimeAsync(0);
  });

  expect(readBase64).toHaveBeenCalledTimes(1);
});
