import { useCallback } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import {
  createThemedStyles,
  MIN_TARGET_SIZE,
  radii,
  spacing,
} from '../../../theme/index.js';
import Icon from '../../atoms/Icon.js';
import IconButton from '../../atoms/IconButton.js';
import Text from '../../atoms/Text.js';

const ReorderRow = ({ description, index, lineCount, onMove }) => {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <Sortable.Handle>
        <View testID="drag-handle" style={styles.handle}>
          <Icon name="reorder-three" size={24} color="primaryText" />
        </View>
      </Sortable.Handle>
      <Text variant="bodyStrong" numberOfLines={2} style={styles.description}>
        {description}
      </Text>
      <IconButton
        icon="arrow-up"
        label={`Move ${description} up`}
        variant="plain"
        disabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${description} down`}
        variant="plain"
        disabled={index === lineCount - 1}
        onPress={() => onMove(index, index + 1)}
      />
    </View>
  );
};

/** `lines` is the page that starts at `firstIndex` of a document's `lineCount` lines. */
const ReorderList = ({ lines, firstIndex, lineCount, scrollRef, onMove }) => {
  const renderItem = useCallback(
    ({ item, index }) => (
      <ReorderRow
        description={item.description}
        index={firstIndex + index}
        lineCount={lineCount}
        onMove={onMove}
      />
    ),
    [firstIndex, lineCount, onMove],
  );

  return (
    <Sortable.Grid
      data={lines}
      renderItem={renderItem}
      rowGap={spacing.sm}
      customHandle
      dragActivationDelay={0}
      // By default a drag is canceled if it moves 5 points before its first frame.
      dragActivationFailOffset={Infinity}
      activeItemScale={1.03}
      overDrag="vertical"
      scrollableRef={scrollRef}
      onDragEnd={({ fromIndex, toIndex }) =>
        onMove(firstIndex + fromIndex, firstIndex + toIndex)
      }
    />
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  handle: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  description: { flex: 1 },
}));

// Metro defers only named imports, which keeps the drag library out of the launch.
export { ReorderList };
