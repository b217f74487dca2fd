import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ListGroup,
  SectionHeader,
  Text,
} from '../../components/index.js';
import { ReorderList } from '../../components/organisms/editor/ReorderList.js';
import { LINE_PAGE_SIZE } from '../../hooks/editor/useEditorLines.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { isSuggestedLine } from '../../services/editor/index.js';
import { spacing } from '../../theme/index.js';
import LineEditor from './LineEditor.js';
import LinePager from './LinePager.js';
import LineRow from './LineRow.js';
import SectionError from './SectionError.js';
import SuggestedPricesRow from './SuggestedPricesRow.js';

// Enough to fill a phone's screen; the rest of the page mounts after the first paint.
const INITIAL_LINE_COUNT = 8;

const LinesSection = ({ form, currency, lineList, scroll }) => {
  const { lines, expandedLineId, pageIndex, actions } = lineList;
  const { locale } = useFormatters();
  const format = useMemo(() => ({ currency, locale }), [currency, locale]);
  const [isReordering, setIsReordering] = useState(false);
  // A failed save expands the invalid line, which the reorder list cannot show.
  if (isReordering && expandedLineId !== null) {
    setIsReordering(false);
  }

  const mountedLineCount = useDeferredValue(LINE_PAGE_SIZE, INITIAL_LINE_COUNT);
  const firstIndex = pageIndex * LINE_PAGE_SIZE;
  const pageLines = lines.slice(firstIndex, firstIndex + mountedLineCount);
  const suggestedCount = lines.filter(isSuggestedLine).length;

  const startReordering = useCallback(() => {
    actions.collapseLine();
    setIsReordering(true);
  }, [actions]);

  const headerAction = isReordering
    ? { actionLabel: 'Done', onAction: () => setIsReordering(false) }
    : lines.length > 1 && { actionLabel: 'Reorder', onAction: startReordering };

  const renderLine = (line, offset) =>
    line.id === expandedLineId ? (
      <View key={line.id} ref={scroll.registerTarget('expandedLine')}>
        <LineEditor
          form={form}
          index={firstIndex + offset}
          format={format}
          onDone={() => actions.finishLine(firstIndex + offset)}
          onDelete={() => actions.removeLine(line.id)}
        />
      </View>
    ) : (
      <LineRow
        key={line.id}
        format={format}
        actions={actions}
        onLongPress={startReordering}
        {...line}
      />
    );

  return (
    <View style={styles.section}>
      <SectionHeader title="Items" {...headerAction} />
      <LinePager
        lineCount={lines.length}
        pageIndex={pageIndex}
        onChange={actions.showPage}
      />
      {isReordering ? (
        <ReorderList
          lines={pageLines}
          firstIndex={firstIndex}
          lineCount={lines.length}
          scrollRef={scroll.scrollRef}
          onMove={actions.moveLine}
        />
      ) : (
        <ListGroup label="Items" style={styles.list}>
          {lines.length === 0 && (
            <Text color="textSecondary" align="center" style={styles.empty}>
              No items yet. Add your own, or tap a common one below.
            </Text>
          )}
          {suggestedCount > 1 && (
            <SuggestedPricesRow
              count={suggestedCount}
              onConfirm={actions.confirmAllPrices}
            />
          )}
          {pageLines.map(renderLine)}
          {firstIndex + LINE_PAGE_SIZE < lines.length && (
            <Button
              label="Next items"
              trailingIcon="arrow-forward"
              variant="ghost"
              onPress={() => actions.showPage(pageIndex + 1)}
            />
          )}
          <Button
            icon="add-circle"
            label="Add item"
            variant="ghost"
            onPress={actions.addBlankLine}
          />
        </ListGroup>
      )}
      <SectionError control={form.control} name="lines" />
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.xs },
  list: { overflow: 'hidden' },
  empty: { padding: spacing.xl },
});

export default LinesSection;
