import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/index.js';
import IconDisc from '../../atoms/IconDisc.js';
import Banner from '../../molecules/Banner.js';
import Card from '../../molecules/Card.js';
import ListRow from '../../molecules/ListRow.js';
import LiveRecording from './LiveRecording.js';
import PermissionNotice from './PermissionNotice.js';
import RecordingPlayer from './RecordingPlayer.js';
import TranscriptionStatus from './TranscriptionStatus.js';

/** `voiceNote` comes from useVoiceNote. Pass `transcriptField` once there is a transcript. */
const VoiceRecorder = ({
  voiceNote,
  label = 'Record a voice note',
  transcriptField,
  onDelete = voiceNote.deleteRecording,
}) => {
  const { errorMessage, liveRecording, permission, recording } = voiceNote;
  const errorBanner = errorMessage && (
    <Banner tone="danger" message={errorMessage} />
  );

  if (liveRecording) {
    return (
      <LiveRecording
        readProgress={liveRecording.readProgress}
        onStop={voiceNote.stopRecording}
      />
    );
  }
  if (recording) {
    return (
      <Card label="Voice note" style={styles.card}>
        <RecordingPlayer
          recording={recording}
          positionMs={voiceNote.positionMs}
          onToggle={voiceNote.togglePlayback}
          onDelete={onDelete}
        />
        {transcriptField ? (
          <>
            {errorBanner}
            {transcriptField}
          </>
        ) : (
          <TranscriptionStatus voiceNote={voiceNote} />
        )}
      </Card>
    );
  }
  if (!permission.isUsable) {
    return (
      <PermissionNotice
        icon="mic-off-outline"
        message="To speak instead of typing, allow the microphone."
        permission={permission}
      />
    );
  }
  return (
    <>
      <Card padded={false}>
        <ListRow
          leading={<IconDisc icon="mic" variant="gradient" size={44} />}
          title={label}
          subtitle="Just talk, for up to 3 minutes"
          showChevron={false}
          onPress={voiceNote.startRecording}
        />
      </Card>
      {errorBanner}
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});

export default VoiceRecorder;
