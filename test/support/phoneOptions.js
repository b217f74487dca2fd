import path from 'node:path';
import { getLaunchOptions } from '../../dev/chromium.js';
import { urls } from './stack.js';

const MICROPHONE_INPUT_PATH = path.join(
  import.meta.dirname,
  '../fixtures/microphoneInput.wav',
);

export const PHONE_CONTEXT_OPTIONS = {
  baseURL: urls.app,
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  colorScheme: 'dark',
  permissions: ['microphone', 'camera'],
};

/** @param microphoneInputPath a WAV file that the fake microphone plays in a loop */
export const getPhoneLaunchOptions = (
  microphoneInputPath = MICROPHONE_INPUT_PATH,
) =>
  getLaunchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${microphoneInputPath}`,
  ]);
