import { useDialog } from '../../context/index.js';

/** Returns `confirmDiscard`, which resolves to true if the owner gives up unsaved input. */
export const useDiscardConfirmation = () => {
  const { confirm } = useDialog();

  return () =>
    confirm({
      title: 'Discard your changes?',
      message: 'What you typed hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      tone: 'danger',
    });
};
