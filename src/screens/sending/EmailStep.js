import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  FormField,
  FormTextField,
  SwitchRow,
} from '../../components/index.js';
import ButtonPair from '../../components/organisms/sending/ButtonPair.js';
import { getErrorMessage } from '../../config/errorMessages.js';
import { useIsOnline } from '../../hooks/common/useIsOnline.js';
import { spacing, useIsCompactHeight } from '../../theme/index.js';
import PdfFormatField from './PdfFormatField.js';

const ATTEMPT_MESSAGES = {
  unconfirmed:
    "We didn't hear back. It's safe to send it unchanged: it won't go twice.",
  unknown:
    "The mail server didn't answer. Check with your client before sending it again.",
};

const EmailStep = ({ flow, isSending, onBack }) => {
  const { emailForm, attemptStatus, error } = flow;
  const { control } = emailForm.form;
  const isOnline = useIsOnline();
  // Keeps Send in view on a short screen; the previous step offers the format too.
  const isCompact = useIsCompactHeight();

  return (
    <>
      <FormTextField
        control={control}
        name="to"
        label="To"
        placeholder="Email address"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        readOnly={isSending}
      />
      <FormTextField
        control={control}
        name="subject"
        label="Subject"
        readOnly={isSending}
      />
      <FormTextField
        control={control}
        name="body"
        label="Message"
        multiline
        scrollEnabled
        readOnly={isSending}
        inputStyle={isCompact ? styles.compactBody : styles.body}
      />
      {emailForm.isMessageStale && (
        <Banner
          tone="warning"
          message="The document has changed since you wrote this. Check the name and amounts."
          actionLabel="Use the standard message"
          onAction={emailForm.resetMessage}
        />
      )}
      {!isCompact && <PdfFormatField control={control} />}
      <FormField
        control={control}
        name="copyToSelf"
        component={SwitchRow}
        label="Send me a copy"
        style={styles.copySwitch}
      />
      {attemptStatus && !isSending && (
        <Banner
          tone="warning"
          title="Your last email may have been sent"
          message={ATTEMPT_MESSAGES[attemptStatus]}
        />
      )}
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title="Offline"
          message="Your message is kept. You can go back and share the PDF now."
        />
      )}
      <ButtonPair
        secondary={
          <Button
            label="Back"
            variant="secondary"
            disabled={isSending}
            onPress={onBack}
          />
        }
        primary={
          <Button
            icon="paper-plane-outline"
            label={attemptStatus === 'unknown' ? 'Send again' : 'Send'}
            loading={isSending}
            disabled={!isOnline}
            onPress={flow.sendEmail}
          />
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  body: { height: 168 },
  compactBody: { height: 104 },
  copySwitch: { paddingHorizontal: spacing.xs, marginVertical: -spacing.sm },
});

export default EmailStep;
