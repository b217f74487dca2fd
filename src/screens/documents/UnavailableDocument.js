import { LoadingState, Screen, TopBar } from '../../components/index.js';
import RecordErrorState from '../sync/RecordErrorState.js';

/** The screen for a `useDocument` view that is loading, unreadable or deleted. */
const UnavailableDocument = ({ documentId, view, onBack }) => (
  <Screen header={<TopBar title="Document" onBack={onBack} />}>
    {view.isLoading ? (
      <LoadingState label="Opening the document" />
    ) : (
      <RecordErrorState
        title="Couldn't open this document"
        collection="documents"
        id={documentId}
        error={view.error}
        onRemoved={onBack}
      />
    )}
  </Screen>
);

export default UnavailableDocument;
