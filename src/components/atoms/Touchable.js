import { Pressable, StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../../theme/index.js';

/** The base of every control: a role, a minimum target and pressed feedback. */
const Touchable = ({
  role = 'button',
  label,
  disabled = false,
  style,
  ...pressableProps
}) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    style={({ pressed }) => [
      styles.target,
      disabled && styles.disabled,
      style,
      pressed && styles.pressed,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});

export default Touchable;
