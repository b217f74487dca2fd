import { memo } from 'react';
import {
  createThemedStyles,
  MIN_TARGET_SIZE,
  radii,
} from '../../theme/index.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const ICON_COLORS = {
  disc: 'text',
  plain: 'textSecondary',
  primary: 'onPrimary',
};

const IconButton = ({
  icon,
  variant = 'disc',
  color = ICON_COLORS[variant],
  style,
  ...touchableProps
}) => {
  const styles = useStyles();

  return (
    <Touchable
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disc: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  primary: { backgroundColor: colors.primary, boxShadow: shadows.glow },
}));

export default memo(IconButton);
