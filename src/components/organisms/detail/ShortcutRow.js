import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../../theme/index.js';
import IconDisc from '../../atoms/IconDisc.js';
import Text from '../../atoms/Text.js';
import Card from '../../molecules/Card.js';

const MIN_TILE_WIDTH = 84;

const ShortcutRow = ({ actions }) => {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      {actions.map(({ id, label, icon, tone, onPress }) => (
        <Card
          key={id}
          onPress={onPress}
          style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
        >
          <IconDisc icon={icon} tone={tone} size={36} />
          <Text variant="tag" align="center">
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});

export default ShortcutRow;
