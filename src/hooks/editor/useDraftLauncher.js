import { StackActions, useNavigation } from '@react-navigation/native';

import { ROUTES } from '../../config/routes.js';
import { storeUnsavedDraft } from '../../services/editor/index.js';
import { useAccountActions } from '../common/useAccountActions.js';

const ACTIONS = { storeUnsavedDraft };

/** Opens an unsaved document in the Editor, in place of the current route. */
export const useDraftLauncher = () => {
  const navigation = useNavigation();
  const actions = useAccountActions(ACTIONS);

  const openDraft = async (document, { review } = {}) => {
    await actions.storeUnsavedDraft(document, review);
    navigation.dispatch(
      StackActions.replace(ROUTES.Editor, { documentId: document.id }),
    );
  };

  return { openDraft };
};
