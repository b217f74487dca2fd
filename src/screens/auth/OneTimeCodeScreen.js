import { Screen, TopBar } from '../../components/index.js';
import { useSessionActions } from '../../hooks/auth/useSessionActions.js';
import CodeEntry from './CodeEntry.js';

const OneTimeCodeScreen = ({ navigation, route }) => {
  const { email, isPasswordReset } = route.params;
  const { signInWithCode } = useSessionActions();

  return (
    <Screen header={<TopBar onBack={navigation.goBack} />}>
      <CodeEntry
        email={email}
        onSubmit={code => signInWithCode({ email, code, isPasswordReset })}
      />
    </Screen>
  );
};

export default OneTimeCodeScreen;
