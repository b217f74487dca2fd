import { useSnackbar } from '../../context/index.js';
import { useClient } from '../clients/useClient.js';
import { useClientActions } from '../clients/useClientActions.js';

/** Where a document's emails go. The saved client wins over the snapshot, which sending freezes. */
export const useRecipient = ({ clientId, clientSnapshot }) => {
  const { client } = useClient(clientId);
  const { saveClient } = useClientActions();
  const { showSnackbar, showError } = useSnackbar();

  const saveAddress = async email => {
    await saveClient({ id: clientId, email });
    showSnackbar({ message: `Email address saved for ${client.name}` });
  };

  return {
    recipientAddress: client?.email || clientSnapshot.email,

    /** A snackbar action that stores `email` on a client who has none, or null. */
    createSaveAddressAction: email =>
      client && !client.email
        ? {
            label: 'Save address',
            onPress: () => saveAddress(email).catch(showError),
          }
        : null,
  };
};
