import { LIMITS, getExampleText } from '@chalkbill/core';
import { useNavigation } from '@react-navigation/native';
import { SegmentedControl, TextField } from '../../components/index.js';
import { ROUTES } from '../../config/routes.js';
import { useProfile } from '../../hooks/profile/useProfile.js';
import UnsavedDrafts from '../editor/UnsavedDrafts.js';
import ClientChips from './ClientChips.js';
import PhotosSection from './PhotosSection.js';
import VoiceSection from './VoiceSection.js';

const TYPE_OPTIONS = [
  { value: 'estimate', label: 'Estimate', icon: 'document-text-outline' },
  { value: 'invoice', label: 'Invoice', icon: 'receipt-outline' },
];

// Older drafts appear as these are saved or discarded.
const MAX_VISIBLE_DRAFTS = 3;

const JobForm = ({ newDocument }) => {
  const navigation = useNavigation();
  const { job, errors, voiceNote, photos, updateJob } = newDocument;
  const { trade, currency } = useProfile();

  return (
    <>
      <UnsavedDrafts
        maxCount={MAX_VISIBLE_DRAFTS}
        onOpen={documentId => navigation.replace(ROUTES.Editor, { documentId })}
      />
      <SegmentedControl
        label="Document type"
        options={TYPE_OPTIONS}
        value={job.type}
        onChange={type => updateJob({ type })}
      />
      <ClientChips
        clientId={job.clientId}
        onChange={clientId => updateJob({ clientId })}
      />
      <TextField
        label="Describe the job"
        placeholder="What needs doing?"
        hint={`For example: ${getExampleText(trade, currency)}`}
        multiline
        characterLimit={LIMITS.jobTextLength}
        value={job.text}
        error={errors.text}
        onChangeText={text => updateJob({ text })}
      />
      <VoiceSection
        voiceNote={voiceNote}
        transcript={job.transcript}
        error={errors.transcript}
        onChangeTranscript={transcript => updateJob({ transcript })}
      />
      <PhotosSection photos={photos} />
    </>
  );
};

export default JobForm;
