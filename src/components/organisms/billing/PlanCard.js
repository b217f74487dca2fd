import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../../theme/index.js';
import Icon from '../../atoms/Icon.js';
import StatusPill from '../../atoms/StatusPill.js';
import Text from '../../atoms/Text.js';
import Touchable from '../../atoms/Touchable.js';

/** App Review requires `price`, the billed amount, to be the most prominent text. */
const PlanCard = ({ description, selected, disabled, onPress }) => {
  const styles = useStyles();
  const { name, badge, detail, price, period } = description;

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.card, selected && styles.selected]}
    >
      <Icon
        name={selected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={selected ? 'primaryText' : 'outline'}
      />
      <View style={styles.content}>
        <View style={styles.plan}>
          <View style={styles.nameRow}>
            <Text variant="subheading">{name}</Text>
            {badge && (
              <StatusPill label={badge} tone="success" style={styles.badge} />
            )}
          </View>
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        </View>
        <View style={styles.price}>
          <Text variant="title" tabular>
            {price}
          </Text>
          <Text variant="caption" color="textSecondary">
            {period}
          </Text>
        </View>
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  plan: { flexShrink: 1, gap: 2 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  badge: { alignSelf: 'center' },
  price: { flexShrink: 1, alignItems: 'flex-end', marginStart: 'auto' },
}));

export default PlanCard;
