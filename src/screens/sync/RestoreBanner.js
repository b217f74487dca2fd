import { StyleSheet, View } from 'react-native';
import { Card, Icon, ProgressBar, Text } from '../../components/index.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useIsOnline } from '../../hooks/common/useIsOnline.js';
import { useRestoreProgress } from '../../hooks/sync/useRestoreProgress.js';
import { radii, spacing } from '../../theme/index.js';

/** Renders nothing once every record has arrived. */
const RestoreBanner = ({ style }) => {
  const { locale } = useFormatters();
  const isOnline = useIsOnline();
  const { isRestoring, restoredCount, totalCount, error } =
    useRestoreProgress();
  if (!isRestoring) {
    return null;
  }

  const isPaused = !isOnline || Boolean(error);
  return (
    <Card tone="info" style={[styles.card, style]}>
      <View style={styles.titleRow}>
        <Icon name="cloud-download-outline" color="info" />
        <Text variant="label" style={styles.title}>
          {isPaused ? 'Restore paused' : 'Restoring your account'}
        </Text>
      </View>
      <ProgressBar
        label="Restore progress"
        tone="info"
        progress={totalCount > 0 ? restoredCount / totalCount : 0}
      />
      <Text variant="caption" tabular>
        {restoredCount.toLocaleString(locale)} of{' '}
        {totalCount.toLocaleString(locale)} items are here, so lists and totals
        are incomplete.
        {isPaused && ' The rest will follow when the connection is back.'}
      </Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.control },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
});

export default RestoreBanner;
