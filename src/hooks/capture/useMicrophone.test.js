import { LIMITS } from '@chalkbill/core';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { ServicesContext } from '../../context/index.js';
import { useMicrophone } from './useMicrophone.js';

const FILE = { uri: 'file:///note.m4a', mimeType: 'audio/mp4' };

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** The recorder reports no levels, like iOS during an interruption. */
const renderMicrophone = () => {
  const recorder = {
    startRecording: jest.fn().mockResolvedValue(),
    stopRecording: jest.fn().mockResolvedValue(FILE),
  };
  const onRecorded = jest.fn();
  const hook = renderHook(
    () => useMicrophone({ onRecorded, onError: jest.fn() }),
    {
      wrapper: ({ children }) => (
        <ServicesContext value={{ recorder }}>{children}</ServicesContext>
      ),
    },
  );
  return {
    ...hook,
    recorder,
    startRecording: () => act(() => hook.result.current.startRecording()),
    listRecordings: () => onRecorded.mock.calls.map(([recording]) => recording),
  };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('stops at the time limit', async () => {
  const microphone = renderMicrophone();
  await microphone.startRecording();
  await advanceTime(LIMITS.recordingDurationMs - 1);
  expect(microphone.listRecordings()).toEqual([]);

  await advanceTime(1);
  expect(microphone.listRecordings()).toMatchObject([{ durationMs: 180000 }]);
});

test('stops and keeps the recording when the app is backgrounded', async () => {
  const microphone = renderMicrophone();
  await microphone.startRecording();
  await advanceTime(5000);
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;
  await act(async () => handleAppState('background'));
  expect(microphone.listRecordings()).toMatchObject([{ durationMs: 5000 }]);
});

test('stops and keeps the recording on unmount', async () => {
  const microphone = renderMicrophone();
  await microphone.startRecording();
  microphone.unmount();
  await advanceTime(0);
  expect(microphone.listRecordings()).toMatchObject([FILE]);
});

test('releases a microphone that opens after unmount', async () => {
  const microphone = renderMicrophone();
  const startPromise = microphone.result.current.startRecording();
  microphone.unmount();
  await startPromise;
  expect(microphone.recorder.stopRecording).toHaveBeenCalledTimes(1);
});

test('starts one recording on a double tap', async () => {
  const { result, recorder } = renderMicrophone();
  const { startRecording } = result.current;
  await act(() => Promise.all([startRecording(), startRecording()]));
  expect(recorder.startRecording).toHaveBeenCalledTimes(1);
});
