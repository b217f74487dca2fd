import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { BILL_PATH, TICK_PATH } from '../../assets/logoPaths.js';
import { Gradient, Logo, Text } from '../../components/index.js';
import {
  createThemedStyles,
  radii,
  spacing,
  useTheme,
} from '../../theme/index.js';

const TAGLINE_SENTENCES = [
  'Say the job.',
  'Send the estimate.',
  'Get\u00A0paid.',
];

// Below this window height the full headline would push the form off screen.
const MIN_HEADLINE_WINDOW_HEIGHT = 720;

const Watermark = () => {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.watermark]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="xMaxYMin meet"
      >
        <G transform="translate(17 -26) scale(1.05) rotate(14 50 50)">
          <Path
            d={BILL_PATH}
            fill={colors.heroControl}
            stroke={colors.heroBorder}
            strokeWidth={0.3}
          />
          <Path
            d={TICK_PATH}
            fill="none"
            stroke={colors.heroBorder}
            strokeWidth={4.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      </Svg>
    </View>
  );
};

const WelcomeHero = () => {
  const styles = useStyles();
  const { gradients } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const isTall = height / fontScale >= MIN_HEADLINE_WINDOW_HEIGHT;

  return (
    <View style={styles.hero}>
      <Gradient colors={gradients.hero} radius={radii.hero} />
      <Watermark />
      <View style={styles.brand}>
        <Logo size={40} style={styles.logo} />
        <Text variant="heading" color="onPrimary">
          Chalkbill
        </Text>
      </View>
      <Text variant={isTall ? 'headline' : 'captionStrong'} color="onPrimary">
        {TAGLINE_SENTENCES.join(isTall ? '\n' : ' ')}
      </Text>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  hero: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginBottom: spacing.xs,
    padding: spacing.xl,
    borderRadius: radii.hero,
    backgroundColor: colors.primaryDeep,
    boxShadow: shadows.glow,
  },
  watermark: { overflow: 'hidden', borderRadius: radii.hero },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  logo: { boxShadow: `0px 0px 0px 1px ${colors.heroBorder}` },
}));

export default WelcomeHero;
