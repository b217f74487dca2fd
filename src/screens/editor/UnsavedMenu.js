import { useNavigation } from '@react-navigation/native';
import { ActionSheet } from '../../components/index.js';
import { useDialog, useSnackbar } from '../../context/index.js';

/** Stands before the document menu, whose actions need a saved document. */
const UnsavedMenu = ({ visible, draft, onSave, onClose }) => {
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const { showError } = useSnackbar();
  const discardLabel = draft.isStored ? 'Discard changes' : 'Discard draft';

  const discardInput = async () => {
    const isConfirmed = await confirm({
      title: `${discardLabel}?`,
      message: "This can't be undone.",
      confirmLabel: 'Discard',
      tone: 'danger',
    });
    if (isConfirmed && draft.isStored) {
      await draft.discardChanges();
    } else if (isConfirmed) {
      await draft.discardDraft();
      navigation.goBack();
    }
  };

  return (
    <ActionSheet
      visible={visible}
      title="Not saved yet"
      onClose={onClose}
      actions={[
        {
          label: 'Save and see more',
          description: 'Mark as sent, duplicate and other actions',
          icon: 'save-outline',
          onPress: onSave,
        },
        {
          label: discardLabel,
          icon: 'trash-outline',
          tone: 'danger',
          onPress: () => discardInput().catch(showError),
        },
      ]}
    />
  );
};

export default UnsavedMenu;
