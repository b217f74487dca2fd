import { Linking } from 'react-native';

import { useServices, useSnackbar } from '../../context/index.js';

/** `openLegalPage(name)` opens 'terms' or 'privacy' in the browser. */
export const useLegalPages = () => {
  const { settings } = useServices();
  const { showError } = useSnackbar();

  return {
    openLegalPage: name =>
      Linking.openURL(`${settings.functionsOrigin}/pages/${name}`).catch(
        showError,
      ),
  };
};
