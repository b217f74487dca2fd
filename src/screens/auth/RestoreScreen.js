import { StyleSheet, View } from 'react-native';
import {
  ErrorState,
  Logo,
  Screen,
  Spinner,
  Text,
} from '../../components/index.js';
import { useIsOnline } from '../../hooks/common/useIsOnline.js';
import { useRestoreProgress } from '../../hooks/sync/useRestoreProgress.js';
import { spacing } from '../../theme/index.js';
import SignOutButton from './SignOutButton.js';

const RestoreStatus = () => {
  const isOnline = useIsOnline();
  const { error, isRetrying, retry } = useRestoreProgress();

  if (!isOnline) {
    return (
      <ErrorState
        icon="cloud-offline-outline"
        tone="warning"
        title="Offline"
        message="Connect once to bring your account onto this phone. After that, Chalkbill works without a signal."
        onRetry={() => retry()}
      />
    );
  }

  if (error && !isRetrying) {
    return (
      <ErrorState
        title="Couldn’t open your account"
        message={error.message}
        onRetry={() => retry()}
      />
    );
  }

  return (
    <View style={styles.progress}>
      <Logo style={styles.logo} />
      <Text role="heading" variant="title" align="center">
        Opening your account
      </Text>
      <Text color="textSecondary" align="center">
        Anything you’ve saved is on its way to this phone.
      </Text>
      <Spinner
        label="Opening your account"
        size="large"
        style={styles.spinner}
      />
    </View>
  );
};

/** Shown until the profile arrives; the Dashboard shows the rest of the progress. */
const RestoreScreen = () => (
  <Screen>
    <RestoreStatus />
    <SignOutButton />
  </Screen>
);

const styles = StyleSheet.create({
  progress: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  logo: { marginBottom: spacing.lg },
  spinner: { marginTop: spacing.xl },
});

export default RestoreScreen;
