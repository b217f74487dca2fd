import { formatCount } from '@chalkbill/core';
import { Button, Sheet, Text, TextField } from '../../components/index.js';
import { LINE_PAGE_SIZE } from '../../hooks/editor/useEditorLines.js';
import { useExclusiveRunner } from '../../hooks/common/useExclusiveRunner.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useQuickEntry } from '../../hooks/editor/useQuickEntry.js';
import LineSummaryList from './LineSummaryList.js';

const QuickEntryForm = ({ documentId, currency, onAddLines, onClose }) => {
  const { locale } = useFormatters();
  const runTask = useExclusiveRunner();
  const { text, setText, draftLines, errorMessage } = useQuickEntry({
    documentId,
    currency,
  });
  const lineCount = draftLines.length;

  const handleAdd = () => {
    if (onAddLines(draftLines, `Added ${formatCount(lineCount, 'item')}`)) {
      setText('');
      onClose();
    }
  };

  return (
    <>
      <TextField
        label="Items and prices"
        hint="For example: 2.5 hrs labor at 90, 3 taps 45 each, disposal 30"
        multiline
        autoFocus
        value={text}
        error={errorMessage}
        onChangeText={setText}
      />
      {lineCount > 0 && (
        <LineSummaryList
          label="Items to add"
          lines={draftLines.slice(0, LINE_PAGE_SIZE)}
          format={{ currency, locale }}
        />
      )}
      {lineCount > LINE_PAGE_SIZE && (
        <Text color="textSecondary" align="center">
          {`And ${lineCount - LINE_PAGE_SIZE} more`}
        </Text>
      )}
      <Button
        label={
          lineCount > 0 ? `Add ${formatCount(lineCount, 'item')}` : 'Add items'
        }
        disabled={lineCount === 0}
        onPress={() => runTask(handleAdd)}
      />
    </>
  );
};

const QuickEntrySheet = ({ visible, ...formProps }) => (
  <Sheet
    visible={visible}
    title="Quick entry"
    subtitle="Type, paste or dictate. Free, and works offline."
    onClose={formProps.onClose}
  >
    <QuickEntryForm {...formProps} />
  </Sheet>
);

export default QuickEntrySheet;
