import { useState } from 'react';
import { emailFormSchema, signInFormSchema } from '@chalkbill/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useExclusiveMutation } from '../common/useExclusiveMutation.js';
import { useSessionActions } from './useSessionActions.js';

const FIELDS_BY_ERROR_CODE = {
  'invalid-email': 'email',
  'wrong-password': 'password',
  'weak-password': 'password',
};

/** The Welcome form. `onCodeSent` receives `{email, isPasswordReset}`. */
export const useSignInForm = ({ onCodeSent }) => {
  const { signInWithPassword, requestCode } = useSessionActions();
  const [formError, setFormError] = useState(null);
  const form = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: '', password: '' },
  });

  const handleError = error => {
    const fieldName = FIELDS_BY_ERROR_CODE[error.code];
    if (fieldName) {
      form.setError(
        fieldName,
        { message: error.message },
        { shouldFocus: true },
      );
    } else {
      setFormError(error);
    }
  };

  const passwordSignIn = useExclusiveMutation({
    mutationFn: credentials => signInWithPassword(credentials),
    onMutate: () => setFormError(null),
    onError: handleError,
  });

  const codeRequest = useExclusiveMutation({
    mutationFn: ({ email }) => requestCode(email),
    onMutate: () => setFormError(null),
    onError: handleError,
    onSuccess: (_, request) => onCodeSent(request),
  });

  const sendCode = async ({ isPasswordReset }) => {
    form.clearErrors('password');
    if (await form.trigger('email', { shouldFocus: true })) {
      const { email } = emailFormSchema.parse({
        email: form.getValues('email'),
      });
      codeRequest.mutate({ email, isPasswordReset });
    }
  };

  return {
    control: form.control,
    formError,
    isSigningIn: passwordSignIn.isPending,
    isSendingCode: codeRequest.isPending,
    focusPassword: () => form.setFocus('password'),
    submitPassword: form.handleSubmit(credentials =>
      passwordSignIn.mutate(credentials),
    ),
    sendCode,
  };
};
