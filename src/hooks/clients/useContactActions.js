import { Linking, Platform } from 'react-native';

import { useSnackbar } from '../../context/index.js';
import { createContactUrls } from '../../services/lists/index.js';

const CONTACT_CHANNELS = [
  { name: 'call', label: 'Call', icon: 'call-outline', purpose: 'calls' },
  { name: 'text', label: 'Text', icon: 'chatbubble-outline', purpose: 'texts' },
  { name: 'email', label: 'Email', icon: 'mail-outline', purpose: 'email' },
  { name: 'map', label: 'Map', icon: 'navigate-outline', purpose: 'maps' },
];

/** Call, Text, Email and Map for `client`, each disabled if its detail is missing. */
export const useContactActions = client => {
  const { showSnackbar } = useSnackbar();
  const urls = createContactUrls(client, { platform: Platform.OS });

  return CONTACT_CHANNELS.map(({ name, label, icon, purpose }) => ({
    label,
    icon,
    disabled: urls[name] === null,
    onPress: () =>
      Linking.openURL(urls[name]).catch(() =>
        showSnackbar({
          message: `Couldn’t open an app for ${purpose} on this phone.`,
          tone: 'danger',
        }),
      ),
  }));
};
