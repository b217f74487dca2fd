import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { ROUTES } from '../../config/routes.js';

/** Opens a Draft in the Editor, and any other document in its detail screen. */
export const useOpenDocument = () => {
  const navigation = useNavigation();

  const openDocument = useCallback(
    ({ id, status }) => {
      const routeName =
        status === 'Draft' ? ROUTES.Editor : ROUTES.DocumentDetail;
      const { routes, index } = navigation.getState();
      // navigate would reuse the current detail screen, and Back would skip it.
      if (routes[index].name === ROUTES.DocumentDetail) {
        navigation.push(routeName, { documentId: id });
      } else {
        navigation.navigate(routeName, { documentId: id });
      }
    },
    [navigation],
  );

  return openDocument;
};
