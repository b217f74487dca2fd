import { createThemedStyles, radii, spacing } from '../../../theme/index.js';
import Icon from '../../atoms/Icon.js';
import Text from '../../atoms/Text.js';
import Touchable from '../../atoms/Touchable.js';

/** An icon above its label, sharing its row's width. A `tinted` one is a tile. */
const ToolButton = ({ icon, label, tinted = false, ...touchableProps }) => {
  const styles = useStyles();
  const color = tinted ? 'primaryText' : 'text';

  return (
    <Touchable
      style={[styles.button, tinted && styles.tinted]}
      {...touchableProps}
    >
      <Icon name={icon} color={color} />
      <Text variant="tag" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ tones }) => ({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  tinted: {
    paddingVertical: 10,
    borderRadius: radii.control,
    backgroundColor: tones.primary.tint,
  },
}));

export default ToolButton;
