import { useDialog, useSnackbar } from '../../context/index.js';
import { useClientActions } from './useClientActions.js';

/** Returns a function that asks first, and resolves to whether it deleted the client. */
export const useDeleteClient = () => {
  const { deleteClient } = useClientActions();
  const { confirm } = useDialog();
  const { showSnackbar, showError } = useSnackbar();

  return async ({ id, name }) => {
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message:
        'Their estimates and invoices stay, with the name and address on them.',
      confirmLabel: 'Delete',
      icon: 'trash-outline',
      tone: 'danger',
    });
    if (!isConfirmed) {
      return false;
    }
    try {
      await deleteClient(id);
    } catch (error) {
      showError(error);
      return false;
    }
    showSnackbar({ message: 'Client deleted' });
    return true;
  };
};
