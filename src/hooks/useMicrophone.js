import { LIMITS } from '@chalkbill/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../context/index.js';
import {
  createRecording,
  getLiveBarHeights,
} from '../services/drafting/index.js';

const TICK_INTERVAL_MS = 100;

const getElapsedMs = ({ startedAt }) =>
  Math.min(Date.now() - startedAt, LIMITS.recordingDurationMs);

const getProgress = session => ({
  elapsedMs: getElapsedMs(session),
  barHeights: getLiveBarHeights(session.levelsDb),
});

/**
 * Records until `stopRecording`, the time limit, backgrounding or unmounting, then
 * calls `onRecorded(recording, {isMounted})`. `progress` is null while idle.
 */
export const useMicrophone = ({ onRecorded, onError }) => {
  const { recorder } = useServices();
  const [progress, setProgress] = useState(null);
  const sessionRef = useRef(null);
  const isMountedRef = useRef(false);
  const isRecording = progress !== null;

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
    setProgress(null);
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
    setProgress(getProgress(session));
    if (!isMountedRef.current) {
      await stopRecording();
    }
  };

  const handleInterruption = useEffectEvent(stopRecording);

  const handleTick = useEffectEvent(() => {
    const session = sessionRef.current;
    if (!session) {
      return;
    }
    setProgress(getProgress(session));
    if (getElapsedMs(session) === LIMITS.recordingDurationMs) {
      stopRecording();
    }
  });

  // The timer is independent of metering, which iOS suspends during an interruption.
  useEffect(() => {
    if (isRecording) {
      const timer = setInterval(() => handleTick(), TICK_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isRecording]);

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

  return { progress, startRecording, stopRecording };
};
