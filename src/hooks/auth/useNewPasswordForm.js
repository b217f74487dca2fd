import { newPasswordFormSchema } from '@chalkbill/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useSnackbar } from '../../context/index.js';
import { useExclusiveMutation } from '../common/useExclusiveMutation.js';
import { useSessionActions } from './useSessionActions.js';

export const useNewPasswordForm = () => {
  const { setPassword, skipNewPassword } = useSessionActions();
  const { showSnackbar } = useSnackbar();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newPasswordFormSchema),
    defaultValues: { password: '' },
  });

  const passwordUpdate = useExclusiveMutation({
    mutationFn: password => setPassword(password),
    onSuccess: () => showSnackbar({ message: 'Password saved' }),
  });

  return {
    control,
    error: passwordUpdate.error,
    isSaving: passwordUpdate.isPending,
    submitPassword: handleSubmit(({ password }) =>
      passwordUpdate.mutate(password),
    ),
    skipPassword: () => skipNewPassword(),
  };
};
