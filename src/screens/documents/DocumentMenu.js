import { useState } from 'react';
import { useDocumentCommands } from '../../hooks/useDocumentCommands.js';
import DocumentSheets from './DocumentSheets.js';

/** Open while `documentId` is not null. Keep it mounted: it owns the sheets that its actions open. */
const DocumentMenu = ({ documentId, onClose, onDeleted }) => {
  const [lastDocumentId, setLastDocumentId] = useState(documentId);
  if (documentId !== null && documentId !== lastDocumentId) {
    setLastDocumentId(documentId);
  }
  const commands = useDocumentCommands(lastDocumentId, { onDeleted });

  return (
    <DocumentSheets
      commands={commands}
      isMenuOpen={documentId !== null}
      onCloseMenu={onClose}
    />
  );
};

export default DocumentMenu;
