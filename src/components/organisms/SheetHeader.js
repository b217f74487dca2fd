import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';
import IconButton from '../atoms/IconButton.js';
import Text from '../atoms/Text.js';

// The bottom sheet renders its handle component without custom props.
export const SheetHeaderContext = createContext(null);

const SheetHeader = () => {
  const styles = useStyles();
  const { title, subtitle, onClose } = useContext(SheetHeaderContext);

  return (
    <View style={styles.header}>
      <View style={styles.handle} />
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="textSecondary" numberOfLines={3}>
              {subtitle}
            </Text>
          )}
        </View>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
}));

export default SheetHeader;
