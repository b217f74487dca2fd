import { useNavigation } from '@react-navigation/native';
import { EmptyState, LoadingState } from '../../components/index.js';
import { ROUTES } from '../../config/routes.js';
import { useRestoreProgress } from '../../hooks/sync/useRestoreProgress.js';

const NoDocumentsState = () => {
  const navigation = useNavigation();
  const { isRestoring } = useRestoreProgress();

  return isRestoring ? (
    <LoadingState label="Waiting for your documents" />
  ) : (
    <EmptyState
      icon="document-text-outline"
      title="No documents yet"
      message="Type, say or photograph a job, and get an estimate or invoice ready to send."
      actionLabel="Create"
      onAction={() => navigation.navigate(ROUTES.NewDocument)}
    />
  );
};

export default NoDocumentsState;
