import {
  Button,
  PageIntro,
  PasswordField,
  Screen,
  TopBar,
} from '../../components/index.js';
import { useNewPasswordForm } from '../../hooks/auth/useNewPasswordForm.js';
import RequestErrorBanner from './RequestErrorBanner.js';

const NewPasswordScreen = () => {
  const { control, error, isSaving, submitPassword, skipPassword } =
    useNewPasswordForm();

  return (
    <Screen header={<TopBar />}>
      <PageIntro icon="key-outline" title="Choose a new password">
        You’re signed in. Set a password for next time, or skip this and keep
        signing in with a code.
      </PageIntro>
      <PasswordField
        control={control}
        name="password"
        label="New password"
        autoComplete="new-password"
        onSubmitEditing={submitPassword}
      />
      {error && <RequestErrorBanner error={error} />}
      <Button
        label="Save password"
        loading={isSaving}
        onPress={submitPassword}
      />
      <Button
        label="Not now"
        variant="ghost"
        size="small"
        disabled={isSaving}
        onPress={skipPassword}
      />
    </Screen>
  );
};

export default NewPasswordScreen;
