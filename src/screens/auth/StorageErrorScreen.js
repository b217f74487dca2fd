import { ErrorState, Screen } from '../../components/index.js';
import { useSnackbar } from '../../context/index.js';
import { useSession } from '../../hooks/auth/useSession.js';
import { useSessionActions } from '../../hooks/auth/useSessionActions.js';
import SignOutButton from './SignOutButton.js';

/** Shown when stored data is unreadable or comes from a newer app version. */
const StorageErrorScreen = () => {
  const { errorMessage } = useSession();
  const { retryOpen } = useSessionActions();
  const { showError } = useSnackbar();

  return (
    <Screen>
      <ErrorState
        title="Couldn’t open your books"
        message={errorMessage}
        onRetry={() => retryOpen().catch(showError)}
      />
      <SignOutButton />
    </Screen>
  );
};

export default StorageErrorScreen;
