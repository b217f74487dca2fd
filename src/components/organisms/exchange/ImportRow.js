import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/index.js';
import Avatar from '../../atoms/Avatar.js';
import IconDisc from '../../atoms/IconDisc.js';
import Text from '../../atoms/Text.js';
import Card from '../../molecules/Card.js';

const DISC_SIZE = 36;

/** One entry of an import preview. Without `icon`, it shows the initials of `title`. */
const ImportRow = ({ title, detail, icon, tone }) => (
  <Card accessible style={styles.card}>
    {icon ? (
      <IconDisc icon={icon} tone={tone} size={DISC_SIZE} />
    ) : (
      <Avatar name={title} size={DISC_SIZE} />
    )}
    <View style={styles.text}>
      <Text variant="bodyStrong" numberOfLines={2}>
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
    padding: spacing.md,
  },
  text: { flex: 1 },
});

export default ImportRow;
