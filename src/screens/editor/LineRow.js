import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Touchable } from '../../components/index.js';
import LineSummary from '../../components/organisms/editor/LineSummary.js';
import {
  getLineError,
  getLineTotal,
  isSuggestedLine,
  parseFormLine,
} from '../../services/editor/index.js';
import { spacing } from '../../theme/index.js';

/** The form line's fields are separate props, so that memo compares their values. */
const LineRow = ({ format, actions, onLongPress, ...formLine }) => {
  const line = parseFormLine(formLine, format);
  const isUnpriced = formLine.unitPrice.trim() === '';
  const isSuggested = isSuggestedLine(line);

  return (
    <View>
      <Touchable
        accessibilityHint="Edits this item"
        onPress={() => actions.expandLine(line.id)}
        onLongPress={onLongPress}
      >
        <LineSummary
          line={line}
          total={getLineTotal(line)}
          error={isUnpriced ? null : getLineError(formLine, format)}
          format={format}
          detailsStyle={isSuggested && styles.besideConfirm}
        />
      </Touchable>
      {isSuggested && (
        <Touchable
          label={`Confirm the price of ${line.description}`}
          onPress={() => actions.confirmPrice(line.id)}
          style={styles.confirm}
        >
          <Icon name="checkmark-circle-outline" size={26} color="primaryText" />
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  besideConfirm: { paddingEnd: spacing.xxxl },
  confirm: {
    position: 'absolute',
    end: 5,
    bottom: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default memo(LineRow);
