import { View } from 'react-native';
import { createThemedStyles, radii, useTheme } from '../../theme/index.js';

const ProgressBar = ({ progress, label, tone = 'primary' }) => {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  const backgroundColor =
    tone === 'primary' ? colors.primary : tones[tone].color;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radii.pill },
}));

export default ProgressBar;
