import { createClientSnapshot } from '@chalkbill/core';
import { useNavigation } from '@react-navigation/native';
import ClientPickerSheet from '../clients/ClientPickerSheet.js';
import DocumentMenu from '../documents/DocumentMenu.js';
import SendSheet from '../sending/SendSheet.js';
import MarkupSheet from './MarkupSheet.js';
import QuickEntrySheet from './QuickEntrySheet.js';
import RevisionSheet from './RevisionSheet.js';
import UnsavedMenu from './UnsavedMenu.js';

const EditorSheets = ({ editor, currency }) => {
  const { draft, lineList, sheetName, closeSheet } = editor;
  const { document, form } = draft;
  const navigation = useNavigation();

  const handleSelectClient = client => {
    form.setValue('clientId', client.id);
    form.setValue('clientSnapshot', createClientSnapshot(client));
  };

  return (
    <>
      <ClientPickerSheet
        visible={sheetName === 'client'}
        onSelect={handleSelectClient}
        onClose={closeSheet}
      />
      <QuickEntrySheet
        visible={sheetName === 'quickEntry'}
        documentId={document.id}
        currency={currency}
        onAddLines={lineList.actions.addDraftLines}
        onClose={closeSheet}
      />
      <MarkupSheet
        visible={sheetName === 'markup'}
        formLines={lineList.lines}
        currency={currency}
        onTransformLines={lineList.actions.transformLines}
        onClose={closeSheet}
      />
      <RevisionSheet
        // A proposal's amounts are valid only in the currency that it was made in.
        key={currency}
        visible={sheetName === 'revision'}
        form={form}
        documentId={document.id}
        documentType={document.type}
        currency={currency}
        onTransformLines={lineList.actions.transformLines}
        onClose={closeSheet}
      />
      <UnsavedMenu
        visible={sheetName === 'unsaved'}
        draft={draft}
        onSave={editor.saveAndOpenMenu}
        onClose={closeSheet}
      />
      <DocumentMenu
        documentId={sheetName === 'menu' ? document.id : null}
        onClose={closeSheet}
        onDeleted={navigation.goBack}
      />
      {draft.isStored && (
        <SendSheet
          visible={sheetName === 'send'}
          documentId={document.id}
          purpose="document"
          onSent={editor.exitToDetail}
          onClose={closeSheet}
        />
      )}
    </>
  );
};

export default EditorSheets;
