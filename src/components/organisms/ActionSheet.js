import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';
import ListRow from '../molecules/ListRow.js';
import Sheet from './Sheet.js';

const ActionSheet = ({ actions, onClose, ...sheetProps }) => {
  const styles = useStyles();

  const runAction = action => {
    onClose();
    action.onPress();
  };

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <View style={styles.list}>
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.tone}
            disabled={action.disabled}
            onPress={() => runAction(action)}
            style={styles.action}
          />
        ))}
      </View>
    </Sheet>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.sm },
  action: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
  },
}));

export default ActionSheet;
