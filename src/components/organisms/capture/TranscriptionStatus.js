import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/index.js';
import Button from '../../atoms/Button.js';
import Spinner from '../../atoms/Spinner.js';
import Text from '../../atoms/Text.js';
import Banner from '../../molecules/Banner.js';

/** Says why a recording has no transcript yet, and offers the next step. */
const TranscriptionStatus = ({ voiceNote }) => {
  const { errorMessage, isOnline, transcribeRecording } = voiceNote;

  if (voiceNote.isTranscribing) {
    return (
      <View style={styles.progress}>
        <Spinner label="Transcribing" />
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          Writing down what you said…
        </Text>
      </View>
    );
  }
  if (errorMessage) {
    return (
      <Banner
        tone="danger"
        message={errorMessage}
        actionLabel={isOnline ? 'Try again' : null}
        onAction={transcribeRecording}
      />
    );
  }
  return isOnline ? (
    <Button
      label="Turn into text"
      icon="sparkles-outline"
      variant="tinted"
      size="small"
      onPress={transcribeRecording}
    />
  ) : (
    <Text variant="caption" color="textSecondary">
      You can turn this into text once you have a signal.
    </Text>
  );
};

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  caption: { flex: 1 },
});

export default TranscriptionStatus;
