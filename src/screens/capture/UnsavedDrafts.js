import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { IconButton, ListGroup, ListRow } from '../../components/index.js';
import { ROUTES } from '../../config/routes.js';
import { useDialog, useSnackbar } from '../../context/index.js';
import { useUnsavedDrafts } from '../../hooks/useUnsavedDrafts.js';
import { spacing } from '../../theme/index.js';
import { formatItemCount } from '../editor/formatItemCount.js';

// Older drafts appear as these are saved or discarded.
const MAX_VISIBLE_DRAFTS = 3;

const UnsavedDrafts = () => {
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const { showError } = useSnackbar();
  const { drafts, discardDraft } = useUnsavedDrafts();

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
    drafts.length > 0 && (
      <ListGroup label="Unsaved drafts">
        {drafts.slice(0, MAX_VISIBLE_DRAFTS).map(draft => {
          const { documentId, type, clientName, lineCount } = draft;
          const summary = [clientName, formatItemCount(lineCount)]
            .filter(Boolean)
            .join(' · ');
          return (
            <View key={documentId} style={styles.draft}>
              <ListRow
                icon="create-outline"
                tone="warning"
                title={`Continue ${type}`}
                subtitle={summary}
                showChevron={false}
                onPress={() =>
                  navigation.replace(ROUTES.Editor, { documentId })
                }
                style={styles.row}
              />
              <IconButton
                icon="trash-outline"
                label={`Discard ${type}: ${summary}`}
                variant="plain"
                onPress={() => handleDiscard(draft)}
              />
            </View>
          );
        })}
      </ListGroup>
    )
  );
};

const styles = StyleSheet.create({
  draft: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.xs },
  row: { flex: 1, paddingEnd: 0 },
});

export default UnsavedDrafts;
