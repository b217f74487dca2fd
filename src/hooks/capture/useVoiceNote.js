import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import { getErrorMessage } from '../../config/errorMessages.js';
import {
  createInaudibleError,
  transcribeAudio,
} from '../../services/drafting/index.js';
import { useAccountActions } from '../common/useAccountActions.js';
import { useExclusiveMutation } from '../common/useExclusiveMutation.js';
import { useAiConsent } from './useAiConsent.js';
import { useIsOnline } from '../common/useIsOnline.js';
import { useMicrophone } from './useMicrophone.js';
import { usePermission } from './usePermission.js';
import { usePlayback } from './usePlayback.js';

const ACTIONS = { transcribeAudio };

/**
 * Returns VoiceRecorder's `voiceNote`. The caller holds `recording`, and
 * `onChange` receives a new one or null. A new recording is transcribed at once.
 */
export const useVoiceNote = ({ recording, onChange, onTranscript }) => {
  const actions = useAccountActions(ACTIONS);
  const isOnline = useIsOnline();
  const permission = usePermission('microphone');
  const { ensureConsent } = useAiConsent();
  const [recordingError, setRecordingError] = useState(null);
  const playback = usePlayback(recording?.uri, { onError: setRecordingError });

  const transcription = useExclusiveMutation({
    mutationFn: async file =>
      (await ensureConsent()) ? actions.transcribeAudio(file) : null,
  });

  // An effect, so that the caller's current state receives a slow reply.
  const handleTranscript = useEffectEvent(onTranscript);
  useEffect(() => {
    if (transcription.data) {
      handleTranscript(transcription.data);
    }
  }, [transcription.data]);

  const microphone = useMicrophone({
    onRecorded: async (newRecording, { isMounted }) => {
      await onChange(newRecording);
      // Transcription models invent words for silence.
      if (newRecording.isSilent) {
        setRecordingError(createInaudibleError());
      } else if (isMounted && isOnline) {
        transcription.mutate(newRecording);
      }
    },
    onError: error => {
      setRecordingError(error);
      permission.refreshStatus();
    },
  });

  // The denial notice replaces the error, which must not return with the permission.
  if (permission.isDenied && recordingError && !recording) {
    setRecordingError(null);
  }

  const resetStatus = () => {
    setRecordingError(null);
    transcription.reset();
  };

  const error = recordingError ?? transcription.error;

  return {
    ...playback,
    recording,
    permission,
    isOnline,
    liveRecording: microphone.liveRecording,
    isTranscribing: transcription.isPending,
    isBusy: microphone.liveRecording !== null || transcription.isPending,
    errorMessage: error && getErrorMessage(error),
    stopRecording: microphone.stopRecording,
    startRecording: () => {
      Keyboard.dismiss();
      resetStatus();
      return microphone.startRecording();
    },
    transcribeRecording: () => {
      setRecordingError(null);
      transcription.mutate(recording);
    },
    deleteRecording: () => {
      resetStatus();
      return onChange(null);
    },
  };
};
