import { StyleSheet, View } from 'react-native';
import { STATUSES } from '@chalkbill/core';
import { getStatusTone } from '../../../config/statusTones.js';
import { radii, spacing, useTheme } from '../../../theme/index.js';
import Text from '../../atoms/Text.js';
import Touchable from '../../atoms/Touchable.js';
import Card from '../../molecules/Card.js';

const StatusCounts = ({ statusCounts, locale, onSelect }) => {
  const { tones } = useTheme();

  return (
    <Card label="Documents by status" padded={false} style={styles.card}>
      {STATUSES.map(status => (
        <Touchable
          key={status}
          onPress={() => onSelect(status)}
          style={styles.cell}
        >
          <View style={styles.count}>
            <View
              style={[
                styles.dot,
                { backgroundColor: tones[getStatusTone(status)].color },
              ]}
            />
            <Text variant="heading" tabular>
              {statusCounts[status].toLocaleString(locale)}
            </Text>
          </View>
          <Text variant="tag" color="textSecondary">
            {status}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
  },
  cell: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});

export default StatusCounts;
