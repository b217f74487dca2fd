import { createThemedStyles, radii, spacing } from '../../theme/index.js';
import Icon from '../atoms/Icon.js';
import ListRow from './ListRow.js';

/** One choice in a picker sheet. */
const OptionRow = ({ option, selected, onPress }) => {
  const styles = useStyles();

  return (
    <ListRow
      role="radio"
      aria-checked={selected}
      icon={option.icon}
      title={option.label}
      subtitle={option.description}
      trailing={
        selected && (
          <Icon name="checkmark-circle" size={22} color="primaryText" />
        )
      }
      showChevron={false}
      onPress={onPress}
      style={[styles.row, selected && styles.selected]}
    />
  );
};

const useStyles = createThemedStyles(({ tones }) => ({
  row: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: tones.primary.tint },
}));

export default OptionRow;
