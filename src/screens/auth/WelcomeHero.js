import { View } from 'react-native';
import { Gradient, Logo, Text } from '../../components/index.js';
import {
  createThemedStyles,
  radii,
  spacing,
  useTheme,
} from '../../theme/index.js';

const WelcomeHero = () => {
  const styles = useStyles();
  const { gradients } = useTheme();

  return (
    <View style={styles.hero}>
      <Gradient colors={gradients.hero} radius={radii.hero} />
      <View style={styles.brand}>
        <Logo size={40} style={styles.logo} />
        <Text variant="heading" color="onPrimary">
          Chalkbill
        </Text>
      </View>
      <Text variant="headline" color="onPrimary">
        {'Say the job.\nSend the estimate.\nGet paid.'}
      </Text>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  hero: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.lg,
    marginBottom: spacing.xs,
    padding: spacing.xl,
    borderRadius: radii.hero,
    backgroundColor: colors.primaryDeep,
    boxShadow: shadows.glow,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  logo: { boxShadow: `0px 0px 0px 1px ${colors.heroBorder}` },
}));

export default WelcomeHero;
