import { StyleSheet, View } from 'react-native';
import {
  Button,
  FormTextField,
  PasswordField,
  Screen,
  Text,
} from '../../components/index.js';
import { ROUTES } from '../../config/routes.js';
import { useSignInForm } from '../../hooks/auth/useSignInForm.js';
import { spacing } from '../../theme/index.js';
import RequestErrorBanner from './RequestErrorBanner.js';
import WelcomeHero from './WelcomeHero.js';

const WelcomeScreen = ({ navigation }) => {
  const {
    control,
    formError,
    isSigningIn,
    isSendingCode,
    focusPassword,
    submitPassword,
    sendCode,
  } = useSignInForm({
    onCodeSent: params => navigation.navigate(ROUTES.OneTimeCode, params),
  });

  return (
    <Screen style={styles.content}>
      <WelcomeHero />
      <View>
        <Text role="heading" variant="title">
          Sign in or sign up
        </Text>
        <Text color="textSecondary">New here? We’ll create your account.</Text>
      </View>
      <FormTextField
        control={control}
        name="email"
        label="Email"
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={focusPassword}
      />
      <View>
        <PasswordField
          control={control}
          name="password"
          label="Password"
          autoComplete="current-password"
          onSubmitEditing={submitPassword}
        />
        <Button
          label="Forgot password?"
          variant="ghost"
          size="small"
          disabled={isSigningIn || isSendingCode}
          onPress={() => sendCode({ isPasswordReset: true })}
          style={styles.forgotPassword}
        />
      </View>
      {formError && <RequestErrorBanner error={formError} />}
      <View style={styles.buttons}>
        <Button
          label="Continue"
          loading={isSigningIn}
          disabled={isSendingCode}
          onPress={submitPassword}
        />
        <Button
          label="Email me a code"
          variant="secondary"
          icon="keypad-outline"
          loading={isSendingCode}
          disabled={isSigningIn}
          onPress={() => sendCode({ isPasswordReset: false })}
        />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingBottom: spacing.lg },
  forgotPassword: {
    alignSelf: 'flex-end',
    marginEnd: -spacing.md,
    marginBottom: -spacing.md,
    paddingVertical: spacing.md,
  },
  buttons: { gap: spacing.md },
});

export default WelcomeScreen;
