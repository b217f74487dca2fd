import { View } from 'react-native';
import {
  createThemedStyles,
  radii,
  spacing,
  useHeroAmountVariant,
} from '../../../theme/index.js';
import IconDisc from '../../atoms/IconDisc.js';
import ProgressBar from '../../atoms/ProgressBar.js';
import StatusPill from '../../atoms/StatusPill.js';
import Text from '../../atoms/Text.js';
import Card from '../../molecules/Card.js';

/** `payment` is `{progress, text}` while the total is part paid, otherwise null. */
const StatusHero = ({
  tone,
  icon,
  labels,
  amountLabel,
  amountText,
  caption,
  payment,
}) => {
  const styles = useStyles();
  const amountVariant = useHeroAmountVariant(amountText);

  return (
    <Card label="Status" tone={tone} style={styles.hero}>
      <IconDisc icon={icon} tone={tone} size={48} style={styles.inset} />
      <View style={styles.figures}>
        <Text variant="eyebrow" color="textSecondary" align="center">
          {amountLabel}
        </Text>
        <Text variant={amountVariant} align="center" tabular>
          {amountText}
        </Text>
        <Text variant="label" color="textSecondary" align="center">
          {caption}
        </Text>
      </View>
      <View style={styles.labels}>
        {labels.map(label => (
          <StatusPill
            key={label}
            label={label}
            style={[styles.inset, styles.pill]}
          />
        ))}
      </View>
      {payment && (
        <View style={[styles.inset, styles.payment]}>
          <ProgressBar
            progress={payment.progress}
            label="Paid so far"
            tone="success"
          />
          <Text variant="captionStrong" align="center" tabular>
            {payment.text}
          </Text>
        </View>
      )}
    </Card>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  hero: {
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.hero,
  },
  inset: { backgroundColor: colors.card },
  figures: { alignSelf: 'stretch', gap: 2 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
  },
  pill: { paddingHorizontal: spacing.md, paddingVertical: 5 },
  payment: {
    alignSelf: 'stretch',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
  },
}));

export default StatusHero;
