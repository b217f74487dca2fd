import { CODE_LENGTH } from '@chalkbill/core';
import { useState } from 'react';
import { useSnackbar } from '../../context/index.js';
import { useExclusiveMutation } from '../common/useExclusiveMutation.js';
import { useCountdown } from './useCountdown.js';
import { useSessionActions } from './useSessionActions.js';

const RESEND_DELAY_SECONDS = 60;

/** State for entering a code that was just sent to `email`. The last digit submits it. */
export const useCodeEntry = ({ email, verifyCode }) => {
  const { requestCode } = useSessionActions();
  const { showSnackbar } = useSnackbar();
  const { remainingSeconds, restartCountdown } =
    useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);

  const verification = useExclusiveMutation({
    mutationFn: enteredCode => verifyCode(enteredCode),
    onMutate: () => setError(null),
    onError: verificationError => {
      setError(verificationError);
      // After a network failure the same code can be submitted again.
      if (verificationError.code === 'invalid-code') {
        setCode('');
      }
    },
  });

  const codeRequest = useExclusiveMutation({
    mutationFn: () => requestCode(email),
    onMutate: () => setError(null),
    onError: requestError => setError(requestError),
    onSuccess: () => {
      setCode('');
      restartCountdown();
      showSnackbar({ message: 'New code sent' });
    },
  });

  const changeCode = nextCode => {
    if (verification.isPending) {
      return;
    }
    setCode(nextCode);
    setError(null);
    if (nextCode.length === CODE_LENGTH) {
      verification.mutate(nextCode);
    }
  };

  return {
    code,
    error,
    secondsUntilResend: remainingSeconds,
    isVerifying: verification.isPending,
    isResending: codeRequest.isPending,
    changeCode,
    submitCode: () => verification.mutate(code),
    resendCode: () => codeRequest.mutate(),
  };
};
