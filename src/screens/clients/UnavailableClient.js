import { useNavigation } from '@react-navigation/native';
import { LoadingState, Screen, TopBar } from '../../components/index.js';
import RecordErrorState from '../sync/RecordErrorState.js';

/** The page for a client that is still loading, was deleted or cannot be read. */
const UnavailableClient = ({ clientId, isLoading, error }) => {
  const navigation = useNavigation();

  return (
    <Screen header={<TopBar onBack={navigation.goBack} />}>
      {isLoading ? (
        <LoadingState label="Opening the client" />
      ) : (
        <RecordErrorState
          title={error ? 'Couldn’t open this client' : 'Client deleted'}
          collection="clients"
          id={clientId}
          error={error}
          onRemoved={navigation.goBack}
        />
      )}
    </Screen>
  );
};

export default UnavailableClient;
