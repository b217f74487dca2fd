import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useDialog } from '../context/index.js';

/** Asks before a screen with unsaved changes is left, and awaits `onDiscard` if it is. */
export const useDiscardGuard = (hasUnsavedChanges, onDiscard) => {
  const navigation = useNavigation();
  const { confirm } = useDialog();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await confirm({
      title: 'Discard your changes?',
      message: 'What you typed hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      tone: 'danger',
    });
    if (isConfirmed) {
      await onDiscard();
      navigation.dispatch(data.action);
    }
  });
};
