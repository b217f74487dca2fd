import { getErrorMessage } from '../../config/errorMessages.js';
import { useDialog, useSnackbar } from '../../context/index.js';
import { useExclusiveMutation } from '../common/useExclusiveMutation.js';
import { useSession } from './useSession.js';
import { useSessionActions } from './useSessionActions.js';

export const useAccountDeletion = () => {
  const { confirm } = useDialog();
  const { showSnackbar } = useSnackbar();
  const { user } = useSession();
  const { deleteAccount } = useSessionActions();
  const deletion = useExclusiveMutation({
    mutationFn: () => deleteAccount(),
    onSuccess: () => showSnackbar({ message: 'Your account was deleted.' }),
  });

  const requestDeletion = async () => {
    const isConfirmed = await confirm({
      title: 'Delete everything?',
      message: `All the records of ${user.email} will be erased for good.`,
      confirmLabel: 'Delete everything',
      tone: 'danger',
      icon: 'trash-outline',
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  };

  return {
    requestDeletion,
    isDeleting: deletion.isPending,
    errorMessage: deletion.error && getErrorMessage(deletion.error),
  };
};
