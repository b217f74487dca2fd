import {
  Button,
  PageIntro,
  Screen,
  Text,
  TopBar,
} from '../../components/index.js';
import { useSnackbar } from '../../context/index.js';
import { useSession } from '../../hooks/auth/useSession.js';
import { useSessionActions } from '../../hooks/auth/useSessionActions.js';
import { useExclusiveMutation } from '../../hooks/common/useExclusiveMutation.js';
import CodeEntry from './CodeEntry.js';
import RequestErrorBanner from './RequestErrorBanner.js';

const ConfirmEmailScreen = ({ navigation }) => {
  const { email } = useSession().user;
  const { requestCode, confirmEmail } = useSessionActions();
  const { showSnackbar } = useSnackbar();
  const codeRequest = useExclusiveMutation({
    mutationFn: () => requestCode(email),
  });

  const handleSubmit = async code => {
    await confirmEmail(code);
    showSnackbar({ message: 'Email address confirmed' });
    navigation.goBack();
  };

  return (
    <Screen header={<TopBar onBack={navigation.goBack} />}>
      {codeRequest.isSuccess ? (
        <CodeEntry email={email} onSubmit={handleSubmit} />
      ) : (
        <>
          <PageIntro icon="shield-checkmark-outline" title="Confirm your email">
            We’ll send a code to{' '}
            <Text variant="bodyStrong" color="primaryText">
              {email}
            </Text>{' '}
            to make sure you can always get back into your account. Your
            password stays the same.
          </PageIntro>
          {codeRequest.error && (
            <RequestErrorBanner error={codeRequest.error} />
          )}
          <Button
            label="Email me a code"
            loading={codeRequest.isPending}
            onPress={() => codeRequest.mutate()}
          />
        </>
      )}
    </Screen>
  );
};

export default ConfirmEmailScreen;
