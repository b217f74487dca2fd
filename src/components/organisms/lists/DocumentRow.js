import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DOCUMENT_TYPE_ICONS } from '../../../config/documentIcons.js';
import { getStatusTone } from '../../../config/statusTones.js';
import { spacing, useIsLargeText } from '../../../theme/index.js';
import IconDisc from '../../atoms/IconDisc.js';
import StatusPill from '../../atoms/StatusPill.js';
import Text from '../../atoms/Text.js';
import Touchable from '../../atoms/Touchable.js';
import { describeDocumentRow } from './describeDocumentRow.js';

// On a narrower window, or with large text, the icon's space goes to the text.
const MIN_WIDTH_WITH_ICON = 375;

const DocumentRow = ({
  summary,
  today,
  formatters,
  showClient = true,
  style,
  ...touchableProps
}) => {
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const { title, amount, detail, statusLabel, note } = describeDocumentRow(
    summary,
    { today, formatters, showClient },
  );

  return (
    <Touchable style={[styles.row, style]} {...touchableProps}>
      {width / fontScale >= MIN_WIDTH_WITH_ICON && (
        <IconDisc
          icon={DOCUMENT_TYPE_ICONS[summary.type]}
          tone={getStatusTone(statusLabel)}
          shape="square"
        />
      )}
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text
            variant="bodyStrong"
            numberOfLines={isLargeText ? undefined : 1}
            style={[styles.title, { flexBasis: 100 * fontScale }]}
          >
            {title}
          </Text>
          <Text
            variant="bodyStrong"
            tabular
            style={[styles.amount, statusLabel === 'Void' && styles.voided]}
          >
            {amount}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="caption" color="textSecondary" style={styles.detail}>
            {detail}
          </Text>
          <StatusPill label={statusLabel} />
        </View>
        {note !== '' && (
          <Text variant="caption" color="textSecondary">
            {note}
          </Text>
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  lines: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  title: { flexGrow: 1 },
  amount: { flexShrink: 1 },
  detail: { flexGrow: 1, flexShrink: 1 },
  voided: { textDecorationLine: 'line-through' },
});

export default DocumentRow;
