import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import {
  ANIMATION_DURATION_MS,
  createThemedStyles,
  radii,
} from '../../theme/index.js';
import SettingRow from './SettingRow.js';

const THUMB_SIZE = 24;
const THUMB_OFFSET = 20;
const TRACK_PADDING = 3;

/** The whole row is the switch, so it is one large target with one label. */
const SwitchRow = ({
  label,
  description,
  value,
  onChange,
  icon,
  disabled,
  style,
}) => {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_OFFSET : 0, {
          duration: ANIMATION_DURATION_MS,
        }),
      },
    ],
  }));

  return (
    <SettingRow
      role="switch"
      aria-checked={value}
      icon={icon}
      label={label}
      subtitle={description}
      disabled={disabled}
      showChevron={false}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      onPress={() => onChange(!value)}
      style={style}
    />
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_OFFSET + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimary,
  },
}));

export default SwitchRow;
