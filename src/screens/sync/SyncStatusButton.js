import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, IconButton, Text, Touchable } from '../../components/index.js';
import { SYNC_STATUSES } from '../../config/syncStatuses.js';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus.js';
import SyncSheet from './SyncSheet.js';

/** Shows the sync status, as an icon alone if `compact`, and opens its details. */
const SyncStatusButton = ({ compact = false, style }) => {
  const { status, label } = useSyncStatus();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { icon } = SYNC_STATUSES[status];
  const color = status === 'needsAttention' ? 'warning' : 'textSecondary';
  const buttonProps = {
    label: `Sync status: ${label}`,
    onPress: () => setIsSheetOpen(true),
  };

  return (
    <>
      {compact ? (
        <IconButton icon={icon} color={color} style={style} {...buttonProps} />
      ) : (
        <Touchable style={[styles.button, style]} {...buttonProps}>
          <Icon name={icon} size={15} color={color} />
          <Text variant="caption" color={color} style={styles.label}>
            {label}
          </Text>
        </Touchable>
      )}
      <SyncSheet visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
};

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});

export default SyncStatusButton;
