import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/index.js';
import StatusPill from '../../atoms/StatusPill.js';
import Text from '../../atoms/Text.js';
import ListGroup from '../../molecules/ListGroup.js';
import { formatLinePricing } from './formatLinePricing.js';

const PILLS = {
  add: { label: 'Add', tone: 'success', icon: 'add' },
  update: { label: 'Change', tone: 'info', icon: 'swap-horizontal' },
  remove: { label: 'Remove', tone: 'danger', icon: 'remove' },
};

const describePreviousLine = ({ before, after }, format) =>
  [
    before.description !== after.description && before.description,
    formatLinePricing(before, format),
  ]
    .filter(Boolean)
    .join(', ');

const ChangeRow = ({ change, format }) => {
  const line = change.after ?? change.before;

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text
          variant="bodyStrong"
          style={change.kind === 'remove' && styles.removed}
        >
          {line.description}
        </Text>
        <Text variant="caption" tabular>
          {formatLinePricing(line, format)}
        </Text>
        {change.kind === 'update' && (
          <Text variant="caption" color="textSecondary" tabular>
            {`Was ${describePreviousLine(change, format)}`}
          </Text>
        )}
      </View>
      <StatusPill {...PILLS[change.kind]} />
    </View>
  );
};

const ChangeList = ({ changes, format }) => (
  <ListGroup label="Proposed changes">
    {changes.map((change, index) => (
      <ChangeRow key={index} change={change} format={format} />
    ))}
  </ListGroup>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
  removed: { textDecorationLine: 'line-through' },
});

export default ChangeList;
