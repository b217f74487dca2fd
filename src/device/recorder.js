import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Platform } from 'react-native';
import Sound from 'react-native-nitro-sound';
import { createDeviceError, withErrorCode } from './errors.js';
import { toPath, toUri } from './fileSystem.js';
import { requirePermission } from './permissions.js';
import { createTemporaryPath } from './temporaryFiles.js';

const EVENT_INTERVAL_SECONDS = 0.1;
const IS_METERING_ENABLED = true;
const SILENCE_DB = -160;

// Mono AAC at 22 kHz. Optimized iOS builds can corrupt numeric options.
const AUDIO_OPTIONS = Platform.select({
  ios: { AudioQuality: 'low' },
  android: { AudioQuality: 'low', AudioEncodingBitRate: 32000 },
});

const stopPlayback = async () => {
  Sound.removePlayBackListener();
  Sound.removePlaybackEndListener();
  await Sound.stopPlayer();
};

const startPlayback = async (uri, { onProgress, onEnd }) => {
  await stopPlayback();
  Sound.setSubscriptionDuration(EVENT_INTERVAL_SECONDS);
  Sound.addPlayBackListener(event => onProgress(event.currentPosition));
  Sound.addPlaybackEndListener(() => onEnd());
  await Sound.startPlayer(toPath(uri));
};

export const createRecorder = permissions => {
  // When idle, stopRecorder resolves with the previous recording's URI.
  let recordingPath = null;

  const startRecording = async ({ onLevel }) => {
    await requirePermission(permissions, 'microphone');
    const path = await createTemporaryPath('recording.m4a');
    Sound.setSubscriptionDuration(EVENT_INTERVAL_SECONDS);
    Sound.addRecordBackListener(event =>
      onLevel(event.currentMetering ?? SILENCE_DB),
    );
    await Sound.startRecorder(path, AUDIO_OPTIONS, IS_METERING_ENABLED);
    recordingPath = path;
    // The screen timeout would background the app, which ends the recording.
    activateKeepAwake();
  };

  const stopRecording = async () => {
    if (recordingPath === null) {
      throw createDeviceError('recording-lost');
    }
    const uri = toUri(recordingPath);
    recordingPath = null;
    deactivateKeepAwake();
    Sound.removeRecordBackListener();
    await Sound.stopRecorder();
    return { uri, mimeType: 'audio/mp4' };
  };

  return {
    startRecording: withErrorCode('recording-failed', startRecording),
    stopRecording: withErrorCode('recording-lost', stopRecording),
    startPlayback: withErrorCode('playback-failed', startPlayback),
    stopPlayback: withErrorCode('playback-failed', stopPlayback),
  };
};
