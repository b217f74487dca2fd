import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Platform } from 'react-native';
import Sound from 'react-native-nitro-sound';
import { createRecorder } from './recorder.js';

const requestPermission = jest.fn(async () => 'granted');
const onLevel = jest.fn();
const playbackHandlers = { onProgress: jest.fn(), onEnd: jest.fn() };

let recorder;

const emitEvent = (addListener, event) => addListener.mock.lastCall[0](event);

beforeEach(() => {
  recorder = createRecorder({ requestPermission });
});

test('records to a bare path with metering, and with numeric options on Android only', async () => {
  await recorder.startRecording({ onLevel });

  expect(Sound.startRecorder).toHaveBeenCalledWith(
    expect.stringMatching(/^\/app\/cache\/.+\.m4a$/),
    Platform.select({
      android: { AudioQuality: 'low', AudioEncodingBitRate: 32000 },
      ios: { AudioQuality: 'low' },
    }),
    true,
  );
});

test('returns the recorded file, whatever stopRecorder resolves with', async () => {
  Sound.stopRecorder.mockResolvedValueOnce('recorder already stopped');
  await recorder.startRecording({ onLevel });
  const [path] = Sound.startRecorder.mock.lastCall;

  expect(await recorder.stopRecording()).toEqual({
    uri: `file://${path}`,
    mimeType: 'audio/mp4',
  });
});

test.each([
  [-23.5, -23.5],
  [undefined, -160],
])('reports metering %s as %s dB', async (currentMetering, expected) => {
  await recorder.startRecording({ onLevel });

  emitEvent(Sound.addRecordBackListener, {
    currentPosition: 100,
    currentMetering,
  });

  expect(onLevel.mock.calls).toEqual([[expected]]);
});

test.each(['denied', 'unavailable'])(
  'does not record when the microphone is %s',
  async status => {
    requestPermission.mockResolvedValueOnce(status);

    await expect(recorder.startRecording({ onLevel })).rejects.toMatchObject({
      code: `microphone-${status}`,
      message: expect.stringContaining('microphone'),
    });
    expect(Sound.startRecorder).not.toHaveBeenCalled();
  },
);

test('rejects a failed start', async () => {
  Sound.startRecorder.mockRejectedValueOnce(new Error('start failed.'));

  await expect(recorder.startRecording({ onLevel })).rejects.toMatchObject({
    code: 'recording-failed',
  });
});

test('rejects a failed stop', async () => {
  Sound.stopRecorder.mockRejectedValueOnce(new Error('stop failed.'));
  await recorder.startRecording({ onLevel });

  await expect(recorder.stopRecording()).rejects.toMatchObject({
    code: 'recording-lost',
  });
});

test('does not return the previous recording from a second stop', async () => {
  await recorder.startRecording({ onLevel });
  await recorder.stopRecording();

  await expect(recorder.stopRecording()).rejects.toMatchObject({
    code: 'recording-lost',
  });
});

describe('the screen timeout', () => {
  test('is disabled while recording', async () => {
    await recorder.startRecording({ onLevel });

    expect(activateKeepAwake).toHaveBeenCalledTimes(1);
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
  });

  test('is restored even if stopRecorder rejects', async () => {
    Sound.stopRecorder.mockRejectedValueOnce(new Error('stop failed.'));
    await recorder.startRecording({ onLevel });

    await expect(recorder.stopRecording()).rejects.toThrow();

    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });

  test('is unchanged if startRecorder rejects', async () => {
    Sound.startRecorder.mockRejectedValueOnce(new Error('start failed.'));

    await expect(recorder.startRecording({ onLevel })).rejects.toThrow();

    expect(activateKeepAwake).not.toHaveBeenCalled();
  });
});

test('reports the playback position', async () => {
  await recorder.startPlayback('file:///note.m4a', playbackHandlers);

  emitEvent(Sound.addPlayBackListener, {
    currentPosition: 1200,
    duration: 5000,
  });

  expect(playbackHandlers.onProgress.mock.calls).toEqual([[1200]]);
});

test('reports the end of playback', async () => {
  await recorder.startPlayback('file:///note.m4a', playbackHandlers);

  emitEvent(Sound.addPlaybackEndListener, {
    currentPosition: 5000,
    duration: 5000,
  });

  expect(playbackHandlers.onEnd).toHaveBeenCalledTimes(1);
});

test('rejects a failed playback', async () => {
  Sound.startPlayer.mockRejectedValueOnce(
    new Error('Audio file does not exist'),
  );

  await expect(
    recorder.startPlayback('file:///missing.m4a', playbackHandlers),
  ).rejects.toMatchObject({ code: 'playback-failed' });
});
