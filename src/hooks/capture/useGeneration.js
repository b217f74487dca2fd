import { useEffect, useRef, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';

import {
  assertUsableJob,
  clearPendingRequest,
  generateDraft,
  listGenerationStages,
  selectPendingRequestId,
} from '../../services/drafting/index.js';
import { syncNow } from '../../services/sync/index.js';
import { useAccountActions } from '../common/useAccountActions.js';
import { useAiConsent } from './useAiConsent.js';
import { usePaidGate } from '../billing/usePaidGate.js';

const ACTIONS = { clearPendingRequest, generateDraft };

/** Runs one generation at a time. `progress` is `{stages, stage}`, or null while idle. */
export const useGeneration = ({ onTranscript, onDraft, onError }) => {
  const store = useStore();
  const dispatch = useDispatch();
  const actions = useAccountActions(ACTIONS);
  const { ensureConsent } = useAiConsent();
  const { ensureAccess, openPaywall } = usePaidGate();
  const [progress, setProgress] = useState(null);
  const abortControllerRef = useRef(null);

  const ensurePreconditions = async job => {
    // A retry may already be paid for, even with the allowance used up: the server decides.
    const isRetry = selectPendingRequestId(store.getState(), job) !== null;
    if (!isRetry && !(await ensureAccess('generation'))) {
      return false;
    }
    assertUsableJob(job);
    return ensureConsent();
  };

  const runGeneration = async (job, signal) => {
    const stages = listGenerationStages(job);
    let { transcript } = job;
    try {
      const draft = await actions.generateDraft(job, {
        signal,
        onStage: stage => setProgress({ stages, stage }),
        onTranscript: text => {
          transcript = text;
          onTranscript(text);
        },
      });
      await onDraft(draft);
      await actions.clearPendingRequest();
    } catch (error) {
      if (error.code !== 'free-limit' || signal.aborted) {
        throw error;
      }
      setProgress(null);
      if (await openPaywall('generation')) {
        await runGeneration({ ...job, transcript }, signal);
      }
    } finally {
      // The reply to a sync carries the new usage count.
      dispatch(syncNow());
    }
  };

  const stopGeneration = () => {
    abortControllerRef.current?.abort();
    abortControllerRef.current = null;
    setProgress(null);
  };

  const startGeneration = async job => {
    if (abortControllerRef.current) {
      return;
    }
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    try {
      if (await ensurePreconditions(job)) {
        await runGeneration(job, signal);
      }
    } catch (error) {
      if (!signal.aborted) {
        onError(error);
      }
    }
    if (!signal.aborted) {
      stopGeneration();
    }
  };

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  return { progress, startGeneration, stopGeneration };
};
