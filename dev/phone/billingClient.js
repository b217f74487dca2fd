import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Alert, DevSettings } from 'react-native';
import { createLocalBillingClient } from '../billing/localBillingClient.js';

const TITLE = 'Stand-in store';

// Android shows only the first three buttons; tapping outside cancels there.
const chooseOutcome = () =>
  new Promise(resolve =>
    Alert.alert(
      TITLE,
      'How should this purchase end?',
      [
        { text: 'Stay pending', onPress: () => resolve('pending') },
        { text: 'Fail', onPress: () => resolve('fail') },
        { text: 'Succeed', onPress: () => resolve('succeed') },
        { text: 'Cancel', style: 'cancel', onPress: () => resolve('cancel') },
      ],
      { cancelable: true, onDismiss: () => resolve('cancel') },
    ),
  );

export const createBillingClient = () => {
  const client = createLocalBillingClient({
    storage: createAsyncStorage('local-store'),
    chooseOutcome,
    showMessage: message => Alert.alert(TITLE, message),
  });
  DevSettings.addMenuItem(
    'Approve pending purchase',
    client.approvePendingPurchase,
  );
  return client;
};
