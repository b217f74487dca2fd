import { memo } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { spacing } from '../../../theme/index.js';
import IconButton from '../../atoms/IconButton.js';
import Card from '../../molecules/Card.js';
import SwipeRow from '../../molecules/SwipeRow.js';
import DocumentRow from './DocumentRow.js';

const DocumentCard = ({
  summary,
  today,
  formatters,
  showClient,
  onOpen,
  onOpenMenu,
  onDelete,
}) => {
  // Stable, so that a recycled card does not re-render its menu button.
  const openMenu = useLatestCallback(() => onOpenMenu(summary.id));
  const deleteAction = {
    label: 'Delete',
    icon: 'trash-outline',
    tone: 'danger',
    onPress: () => onDelete(summary.id),
  };

  return (
    <SwipeRow
      actions={[deleteAction]}
      recyclingKey={summary.id}
      style={styles.container}
    >
      {swipeRowProps => (
        <Card padded={false} label={summary.number} style={styles.card}>
          <DocumentRow
            summary={summary}
            today={today}
            formatters={formatters}
            showClient={showClient}
            onPress={() => onOpen(summary)}
            onLongPress={openMenu}
            style={styles.row}
            {...swipeRowProps}
          />
          <IconButton
            icon="ellipsis-vertical"
            label="More actions"
            variant="plain"
            onPress={openMenu}
            style={styles.menuButton}
          />
        </Card>
      )}
    </SwipeRow>
  );
};

const styles = StyleSheet.create({
  container: { marginBottom: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1, paddingEnd: 0 },
  menuButton: { marginStart: -spacing.sm, marginEnd: -spacing.xs },
});

export default memo(DocumentCard);
