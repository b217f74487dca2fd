import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/index.js';
import ProgressBar from '../../atoms/ProgressBar.js';
import Text from '../../atoms/Text.js';

const AllowanceMeter = ({ label, remainingCount, limit }) => (
  <View style={styles.meter}>
    <View style={styles.labels}>
      <Text variant="captionStrong">{label}</Text>
      <Text
        variant="caption"
        color={remainingCount > 0 ? 'textSecondary' : 'warning'}
      >
        {`${remainingCount} of ${limit} left`}
      </Text>
    </View>
    <ProgressBar progress={remainingCount / limit} label={`${label} left`} />
  </View>
);

const styles = StyleSheet.create({
  meter: { gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

export default AllowanceMeter;
