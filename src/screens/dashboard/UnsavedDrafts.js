import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { IconButton, ListGroup, ListRow } from '../../components/index.js';
import { ROUTES } from '../../config/routes.js';
import { useDialog, useSnackbar } from '../../context/index.js';
import { useUnsavedDrafts } from '../../hooks/useUnsavedDrafts.js';
import { spacing } from '../../theme/index.js';
import { formatItemCount } from '../editor/formatItemCount.js';

const describeDraft = ({ clientName, lineCount }) =>
  ['Not saved', clientName, formatItemCount(lineCount)]
    .filter(Boolean)
    .join(' · ');

const UnsavedDrafts = () => {
  const navigation = useNavigation();
  const { drafts, discardDraft } = useUnsavedDrafts();
  const { confirm } = useDialog();
  const { showError } = useSnackbar();
  if (drafts.length === 0) {
    return null;
  }

  const handleDiscard = async ({ documentId, type }) => {
    const isConfirmed = await confirm({
      title: `Discard this ${type}?`,
      message: 'It was never saved, so it can’t be brought back.',
      confirmLabel: 'Discard',
      tone: 'danger',
    });
    if (isConfirmed) {
      await discardDraft(documentId).catch(showError);
    }
  };

  return (
    <ListGroup label="Unsaved drafts" tone="primary">
      {drafts.map(draft => (
        <View key={draft.documentId} style={styles.draft}>
          <ListRow
            icon="create-outline"
            title={`Continue your ${draft.type}`}
            subtitle={describeDraft(draft)}
            showChevron={false}
            onPress={() =>
              navigation.navigate(ROUTES.Editor, {
                documentId: draft.documentId,
              })
            }
            style={styles.row}
          />
          <IconButton
            icon="trash-outline"
            label={`Discard this ${draft.type}`}
            variant="plain"
            onPress={() => handleDiscard(draft)}
          />
        </View>
      ))}
    </ListGroup>
  );
};

const styles = StyleSheet.create({
  draft: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1, paddingStart: spacing.md, paddingEnd: 0 },
});

export default UnsavedDrafts;
