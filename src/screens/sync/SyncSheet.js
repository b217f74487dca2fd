import { StyleSheet } from 'react-native';
import {
  Button,
  ListGroup,
  ListRow,
  SettingRow,
  Sheet,
} from '../../components/index.js';
import { SYNC_STATUSES } from '../../config/syncStatuses.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useIsOnline } from '../../hooks/common/useIsOnline.js';
import { useSyncRefresh } from '../../hooks/sync/useSyncRefresh.js';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus.js';
import SyncAlerts from './SyncAlerts.js';

const TIMESTAMP_FORMAT = {
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
};

const SyncDetails = () => {
  const { locale } = useFormatters();
  const isOnline = useIsOnline();
  const { status, label, pendingCount, lastSyncedAt } = useSyncStatus();
  const { isRefreshing, refresh } = useSyncRefresh();
  const { icon, tone, description } = SYNC_STATUSES[status];

  return (
    <>
      <ListRow
        icon={icon}
        tone={tone}
        title={label}
        subtitle={description}
        style={styles.status}
      />
      <SyncAlerts />
      <ListGroup>
        <SettingRow
          label="Changes waiting"
          value={
            pendingCount > 0 ? pendingCount.toLocaleString(locale) : 'None'
          }
        />
        <SettingRow
          label="Last synced"
          value={
            lastSyncedAt
              ? new Date(lastSyncedAt).toLocaleString(locale, TIMESTAMP_FORMAT)
              : 'Not yet'
          }
        />
      </ListGroup>
      <Button
        label={isOnline ? 'Sync now' : 'Offline'}
        icon={isOnline ? 'sync-outline' : 'cloud-offline-outline'}
        variant="tinted"
        loading={isRefreshing}
        disabled={!isOnline}
        onPress={refresh}
      />
    </>
  );
};

const SyncSheet = ({ visible, onClose }) => (
  <Sheet title="Backup and sync" visible={visible} onClose={onClose}>
    <SyncDetails />
  </Sheet>
);

const styles = StyleSheet.create({
  status: { paddingHorizontal: 0, paddingVertical: 0 },
});

export default SyncSheet;
