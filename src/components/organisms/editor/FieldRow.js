import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../../theme/index.js';

/** Puts fields side by side while `minWidths`, scaled with the text size, fit. */
const FieldRow = ({ minWidths, children }) => {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      {Children.map(children, (child, index) => (
        <View
          style={[styles.cell, { flexBasis: minWidths[index] * fontScale }]}
        >
          {child}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.md,
  },
  cell: { flexGrow: 1, flexShrink: 1 },
});

export default FieldRow;
