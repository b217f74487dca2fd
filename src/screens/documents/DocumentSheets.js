import { useRoute } from '@react-navigation/native';
import { ActionSheet } from '../../components/index.js';
import { ROUTES } from '../../config/routes.js';
import SendSheet from '../sending/SendSheet.js';
import PaymentSheet from './PaymentSheet.js';

/** The menu of `useDocumentCommands`, and the sheets that its actions open. */
const DocumentSheets = ({ commands, isMenuOpen, onCloseMenu }) => {
  const { view, actions, paymentEntry, sendSheet, closeSendSheet } = commands;
  const { document } = view;
  const isInEditor = useRoute().name === ROUTES.Editor;

  if (!document) {
    return null;
  }
  return (
    <>
      <ActionSheet
        visible={isMenuOpen}
        title={document.number}
        subtitle={document.clientSnapshot.name}
        actions={
          isInEditor ? actions.filter(({ id }) => id !== 'edit') : actions
        }
        onClose={onCloseMenu}
      />
      <SendSheet
        documentId={document.id}
        visible={sendSheet.visible}
        purpose={sendSheet.purpose}
        onClose={closeSendSheet}
      />
      {paymentEntry.entry && (
        <PaymentSheet
          key={paymentEntry.entry.formKey}
          view={view}
          paymentEntry={paymentEntry}
        />
      )}
    </>
  );
};

export default DocumentSheets;
