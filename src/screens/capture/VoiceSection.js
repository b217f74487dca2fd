import { TextField } from '../../components/index.js';
import VoiceRecorder from '../../components/organisms/capture/VoiceRecorder.js';
import { useDialog } from '../../context/index.js';

const VoiceSection = ({ voiceNote, transcript, error, onChangeTranscript }) => {
  const { confirm } = useDialog();

  const handleDelete = async () => {
    const isConfirmed = await confirm({
      title: 'Delete this voice note?',
      message: 'The recording and its text will be removed.',
      confirmLabel: 'Delete',
      tone: 'danger',
      icon: 'trash-outline',
    });
    if (isConfirmed) {
      voiceNote.deleteRecording();
    }
  };

  return (
    <VoiceRecorder
      voiceNote={voiceNote}
      onDelete={handleDelete}
      transcriptField={
        transcript !== null && (
          <TextField
            label="What you said"
            hint="Correct anything that was misheard."
            multiline
            value={transcript}
            error={error}
            onChangeText={onChangeTranscript}
          />
        )
      }
    />
  );
};

export default VoiceSection;
