import { CODE_LENGTH } from '@chalkbill/core';
import { Button, CodeInput, PageIntro, Text } from '../../components/index.js';
import { useCodeEntry } from '../../hooks/auth/useCodeEntry.js';
import RequestErrorBanner from './RequestErrorBanner.js';

/** `onSubmit(code)` returns a promise that rejects when the code is refused. */
const CodeEntry = ({ email, onSubmit }) => {
  const entry = useCodeEntry({ email, verifyCode: onSubmit });

  return (
    <>
      <PageIntro icon="mail-unread-outline" title="Check your email">
        We sent a six-digit code to{' '}
        <Text variant="bodyStrong" color="primaryText">
          {email}
        </Text>
        . It works for ten minutes.
      </PageIntro>
      <CodeInput
        label="Six-digit code"
        length={CODE_LENGTH}
        value={entry.code}
        invalid={entry.error?.code === 'invalid-code'}
        autoFocus
        onChangeText={entry.changeCode}
      />
      {entry.error && <RequestErrorBanner error={entry.error} />}
      <Button
        label="Continue"
        loading={entry.isVerifying}
        disabled={entry.code.length < CODE_LENGTH}
        onPress={entry.submitCode}
      />
      {entry.secondsUntilResend > 0 ? (
        <Text variant="caption" color="textSecondary" align="center" tabular>
          {`You can ask for a new code in ${entry.secondsUntilResend}s`}
        </Text>
      ) : (
        <Button
          label="Send a new code"
          variant="ghost"
          size="small"
          loading={entry.isResending}
          onPress={entry.resendCode}
        />
      )}
    </>
  );
};

export default CodeEntry;
