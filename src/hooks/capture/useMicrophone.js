import { LIMITS } from '@chalkbill/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../context/index.js';
import {
  createRecording,
  getLiveBarHeights,
} from '../../services/drafting/index.js';

const getElapsedMs = ({ startedAt }) =>
  Math.min(Date.now() - startedAt, LIMITS.recordingDurationMs);

const getProgress = session => ({
  elapsedMs: getElapsedMs(session),
  barHeights: getLiveBarHeights(session.levelsDb),
});

/**
 * Records until `stopRecording`, the time limit, backgrounding or unmounting, then
 * calls `onRecorded(recording, {isMounted})`. `liveRecording` is null while idle. Its
 * `readProgress` is polled, so that metering does not re-render the whole screen.
 */
export const useMicrophone = ({ onRecorded, onError }) => {
  const { recorder } = useServices();
  const [liveRecording, setLiveRecording] = useState(null);
  const sessionRef = useRef(null);
  const isMountedRef = useRef(false);

  const stopRecording = async () => {
    const session = sessionRef.current;
    if (!session?.startedAt) {
      return;
    }
    sessionRef.current = null;
    const durationMs = getElapsedMs(session);
    try {
      const file = await recorder.stopRecording();
      await onRecorded(
        createRecording(file, { durationMs, levelsDb: session.levelsDb }),
        { isMounted: isMountedRef.current },
      );
    } catch (error) {
      onError(error);
    }
    setLiveRecording(null);
  };

  const startRecording = async () => {
    if (sessionRef.current) {
      return;
    }
    const session = { startedAt: null, levelsDb: [] };
    sessionRef.current = session;
    try {
      await recorder.startRecording({
        onLevel: levelDb => session.levelsDb.push(levelDb),
      });
    } catch (error) {
      sessionRef.current = null;
      onError(error);
      return;
    }
    session.startedAt = Date.now();
    setLiveRecording({ readProgress: () => getProgress(session) });
    if (!isMountedRef.current) {
      await stopRecording();
    }
  };

  const handleInterruption = useEffectEvent(stopRecording);

  // The timer is independent of metering, which iOS suspends during an interruption.
  useEffect(() => {
    if (liveRecording) {
      const timer = setTimeout(
        () => handleInterruption(),
        LIMITS.recordingDurationMs,
      );
      return () => clearTimeout(timer);
    }
  }, [liveRecording]);

  useEffect(() => {
    isMountedRef.current = true;
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') {
        handleInterruption();
      }
    });
    return () => {
      isMountedRef.current = false;
      subscription.remove();
      handleInterruption();
    };
  }, []);

  return { liveRecording, startRecording, stopRecording };
};
