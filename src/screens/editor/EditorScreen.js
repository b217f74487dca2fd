import { useState } from 'react';
import { useDocument } from '../../hooks/documents/useDocument.js';
import { useUnsavedInput } from '../../hooks/common/useUnsavedInput.js';
import { getEditorInputKey } from '../../services/records/index.js';
import UnavailableDocument from '../documents/UnavailableDocument.js';
import EditorForm from './EditorForm.js';
import ReadOnlyDocument from './ReadOnlyDocument.js';

const DocumentEditor = ({ documentId, onBack }) => {
  const storedView = useDocument(documentId);
  const unsavedInput = useUnsavedInput(getEditorInputKey(documentId));
  const { document, state, isLoading, error } = storedView;
  // Once open, the form stays mounted even if another phone deletes the document.
  const [isOpen, setIsOpen] = useState(false);
  const hasContent = Boolean(document ?? unsavedInput.initialInput);
  if (!isOpen && hasContent && !isLoading && !error) {
    setIsOpen(true);
  }

  if (state?.isReadOnly) {
    return <ReadOnlyDocument document={document} state={state} />;
  }
  if (isOpen) {
    return <EditorForm storedView={storedView} unsavedInput={unsavedInput} />;
  }
  return (
    <UnavailableDocument
      documentId={documentId}
      view={storedView}
      onBack={onBack}
    />
  );
};

// Convert and Duplicate open another document on the same route.
const EditorScreen = ({ route: { params }, navigation }) => (
  <DocumentEditor
    key={params.documentId}
    documentId={params.documentId}
    onBack={navigation.goBack}
  />
);

export default EditorScreen;
