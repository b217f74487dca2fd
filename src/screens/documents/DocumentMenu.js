import { useState } from 'react';
import { Sheet } from '../../components/index.js';
import { useDocumentCommands } from '../../hooks/documents/useDocumentCommands.js';
import RecordErrorState from '../sync/RecordErrorState.js';
import DocumentSheets from './DocumentSheets.js';

/** Open while `documentId` is not null. Keep it mounted: it owns the sheets that its actions open. */
const DocumentMenu = ({ documentId, onClose, onDeleted }) => {
  const [lastDocumentId, setLastDocumentId] = useState(documentId);
  if (documentId !== null && documentId !== lastDocumentId) {
    setLastDocumentId(documentId);
  }
  const commands = useDocumentCommands(lastDocumentId, { onDeleted });
  const { error } = commands.view;

  if (error) {
    return (
      <Sheet visible={documentId !== null} title="Document" onClose={onClose}>
        <RecordErrorState
          title="Couldn't open this document"
          collection="documents"
          id={lastDocumentId}
          error={error}
          onRemoved={onClose}
        />
      </Sheet>
    );
  }
  return (
    <DocumentSheets
      commands={commands}
      isMenuOpen={documentId !== null}
      onCloseMenu={onClose}
    />
  );
};

export default DocumentMenu;
