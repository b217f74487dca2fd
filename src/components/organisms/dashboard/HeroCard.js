import { View } from 'react-native';
import {
  createThemedStyles,
  radii,
  spacing,
  useHeroAmountVariant,
  useTheme,
} from '../../../theme/index.js';
import Gradient from '../../atoms/Gradient.js';
import Icon from '../../atoms/Icon.js';
import Text from '../../atoms/Text.js';
import Touchable from '../../atoms/Touchable.js';
import Figure from './Figure.js';

const HeroFigure = figureProps => (
  <Figure labelColor="onPrimary" amountColor="onPrimary" {...figureProps} />
);

const CreateButton = ({ label, type, onCreate }) => {
  const styles = useStyles();

  return (
    <Touchable
      label={`New ${type}`}
      onPress={() => onCreate(type)}
      style={styles.button}
    >
      <Icon name="add" size={18} color="onPrimary" />
      <Text variant="label" color="onPrimary">
        {label}
      </Text>
    </Touchable>
  );
};

const HeroCard = ({
  figures,
  monthReceived,
  isIncomplete,
  formatAmount,
  onCreate,
}) => {
  const styles = useStyles();
  const { gradients } = useTheme();
  const { currency } = figures;
  const outstanding = formatAmount(figures.outstanding, currency);
  const outstandingVariant = useHeroAmountVariant(outstanding);

  return (
    <View role="group" aria-label={`${currency} totals`} style={styles.card}>
      <Gradient colors={gradients.hero} radius={radii.hero} />
      {isIncomplete && (
        <View style={styles.tag}>
          <Text variant="tag" color="onPrimary">
            Incomplete totals
          </Text>
        </View>
      )}
      <HeroFigure
        label="Outstanding"
        amount={outstanding}
        labelVariant="eyebrow"
        amountVariant={outstandingVariant}
        style={styles.mainFigure}
      />
      <View style={styles.strip}>
        <HeroFigure
          label="Received"
          amount={formatAmount(figures.received, currency)}
          amountColor="heroSuccess"
          style={styles.stripCell}
        />
        <HeroFigure
          label="This month"
          amount={formatAmount(monthReceived, currency)}
          amountColor="heroSuccess"
          style={styles.stripCell}
        />
      </View>
      <View style={styles.buttons}>
        <CreateButton label="Estimate" type="estimate" onCreate={onCreate} />
        <CreateButton label="Invoice" type="invoice" onCreate={onCreate} />
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.hero,
    backgroundColor: colors.primaryDeep,
    boxShadow: shadows.glow,
  },
  tag: {
    alignSelf: 'flex-start',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.heroInset,
  },
  mainFigure: { gap: 2 },
  // The gap is the rule between the cells, whether they sit in a row or wrap.
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  stripCell: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '45%',
    gap: 2,
    padding: spacing.md,
    backgroundColor: colors.heroInset,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flexGrow: 1,
    minWidth: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.heroBorder,
    backgroundColor: colors.heroControl,
  },
}));

export default HeroCard;
