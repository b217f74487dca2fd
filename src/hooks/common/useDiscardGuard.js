import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useDiscardConfirmation } from './useDiscardConfirmation.js';

/** Asks before a screen with unsaved changes is left, and awaits `onDiscard` if it is. */
export const useDiscardGuard = (hasUnsavedChanges, onDiscard) => {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard()) {
      await onDiscard();
      navigation.dispatch(data.action);
    }
  });
};
