import { ErrorState } from '../../components/index.js';
import { getErrorMessage } from '../../config/errorMessages.js';
import { useDamagedRecord } from '../../hooks/sync/useDamagedRecord.js';

/** Says why a record did not open. A null `error` means that it was deleted. */
const RecordErrorState = ({ title, collection, id, error, onRemoved }) => {
  const { removeDamagedRecord } = useDamagedRecord();

  const handleRemove = async () => {
    if (await removeDamagedRecord(collection, id)) {
      onRemoved();
    }
  };

  return (
    <ErrorState
      title={title}
      message={error ? getErrorMessage(error) : 'It has been deleted.'}
      actionLabel={error?.code === 'unreadable-record' && 'Remove damaged copy'}
      onAction={handleRemove}
    />
  );
};

export default RecordErrorState;
