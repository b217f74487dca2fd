import { Sheet } from '../../components/index.js';
import { useDocument } from '../../hooks/documents/useDocument.js';
import { useExclusiveTask } from '../../hooks/common/useExclusiveTask.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import SendSteps from './SendSteps.js';

const getTitle = ({ type, number }, purpose) => {
  if (purpose === 'reminder') {
    return type === 'estimate'
      ? `Follow up on ${number}`
      : `Reminder for ${number}`;
  }
  return purpose === 'receipt' ? `Receipt for ${number}` : `Send ${number}`;
};

const getSubtitle = ({ document, state }, formatAmount) => {
  const { type, currency, clientSnapshot } = document;
  const amountText =
    type === 'invoice' && state.balance > 0
      ? `${formatAmount(state.balance, currency)} due`
      : formatAmount(state.total, currency);
  return [amountText, clientSnapshot.name].filter(Boolean).join(' · ');
};

/** `printOptions` is `{templateId, paperFormat, isMobile}`, each optional. */
const SendSheet = ({
  documentId,
  visible,
  purpose = 'document',
  printOptions = {},
  onClose,
  onSent,
}) => {
  const view = useDocument(documentId);
  const { formatAmount } = useFormatters();
  const sendTask = useExclusiveTask();

  if (!view.document) {
    return null;
  }

  // The sheet stays open during a send, because it shows the outcome.
  const handleClose = () => {
    if (!sendTask.isRunning) {
      onClose();
    }
  };

  const handleSent = () => {
    onClose();
    onSent?.();
  };

  return (
    <Sheet
      visible={visible}
      title={getTitle(view.document, purpose)}
      subtitle={getSubtitle(view, formatAmount)}
      onClose={handleClose}
    >
      <SendSteps
        key={`${documentId}/${purpose}`}
        view={view}
        purpose={purpose}
        printOptions={printOptions}
        sendTask={sendTask}
        onSent={handleSent}
      />
    </Sheet>
  );
};

export default SendSheet;
