import { StyleSheet, View } from 'react-native';
import { formatCount } from '@chalkbill/core';
import { IconButton, ListGroup, ListRow } from '../../components/index.js';
import { useDialog, useSnackbar } from '../../context/index.js';
import { useUnsavedDrafts } from '../../hooks/editor/useUnsavedDrafts.js';
import { spacing } from '../../theme/index.js';

const describeDraft = ({ clientName, lineCount }) =>
  ['Not saved', clientName, formatCount(lineCount, 'item')]
    .filter(Boolean)
    .join(' · ');

/** Lists the first `maxCount` drafts; `onOpen` receives a draft's `documentId`. */
const UnsavedDrafts = ({ maxCount = Infinity, onOpen }) => {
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
      icon: 'trash-outline',
    });
    if (isConfirmed) {
      await discardDraft(documentId).catch(showError);
    }
  };

  return (
    <ListGroup label="Unsaved drafts" tone="primary">
      {drafts.slice(0, maxCount).map(draft => (
        <View key={draft.documentId} style={styles.draft}>
          <ListRow
            icon="create-outline"
            title={`Continue your ${draft.type}`}
            subtitle={describeDraft(draft)}
            showChevron={false}
            onPress={() => onOpen(draft.documentId)}
            style={styles.row}
          />
          <IconButton
            icon="trash-outline"
            label={`Discard ${draft.type}: ${describeDraft(draft)}`}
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
