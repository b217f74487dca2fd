import { useNavigation } from '@react-navigation/native';
import pTimeout from 'p-timeout';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { ROUTES } from '../../config/routes.js';
import { loadDocument } from '../../services/documents/index.js';

const PRELOAD_TIMEOUT_MS = 80;

/** Opens a Draft in the Editor, and any other document in its detail screen. */
export const useOpenDocument = () => {
  const navigation = useNavigation();
  const dispatch = useDispatch();

  const openDocument = useCallback(
    async ({ id, status }) => {
      // Spares the screen its loading state. It shows a slow or failed load itself.
      await pTimeout(dispatch(loadDocument(id)), {
        milliseconds: PRELOAD_TIMEOUT_MS,
      }).catch(() => {});
      // Another tap navigated away during the preload.
      if (!navigation.isFocused()) {
        return;
      }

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
    [dispatch, navigation],
  );

  return openDocument;
};
