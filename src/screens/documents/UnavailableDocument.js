import {
  ErrorState,
  LoadingState,
  Screen,
  TopBar,
} from '../../components/index.js';
import { getErrorMessage } from '../../config/errorMessages.js';

/** The screen for a `useDocument` view that is loading, unreadable or deleted. */
const UnavailableDocument = ({ view: { isLoading, error }, onBack }) => (
  <Screen header={<TopBar title="Document" onBack={onBack} />}>
    {isLoading ? (
      <LoadingState label="Opening the document" />
    ) : (
      <ErrorState
        title="Couldn't open this document"
        message={error ? getErrorMessage(error) : 'It has been deleted.'}
      />
    )}
  </Screen>
);

export default UnavailableDocument;
