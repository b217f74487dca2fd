import { StyleSheet, View } from 'react-native';
import { Avatar, IconButton, Text } from '../../components/index.js';
import { useMedia } from '../../hooks/media/useMedia.js';
import { useProfile } from '../../hooks/profile/useProfile.js';
import { spacing, useIsLargeText } from '../../theme/index.js';
import SyncStatusButton from '../sync/SyncStatusButton.js';

const DashboardHeader = ({ onOpenReports }) => {
  const { name, logoId } = useProfile();
  const { uri: logoUri } = useMedia(logoId);
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.header}>
      {!isLargeText && <Avatar name={name} uri={logoUri} size={48} />}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={isLargeText ? 3 : 1}
        >
          {name}
        </Text>
        <SyncStatusButton style={styles.syncStatus} />
      </View>
      <IconButton
        icon="bar-chart-outline"
        label="Reports"
        onPress={onOpenReports}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
  titles: { flex: 1, paddingVertical: spacing.md },
  // The target keeps its size while the text sits directly under the name.
  syncStatus: {
    alignSelf: 'flex-start',
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
  },
});

export default DashboardHeader;
