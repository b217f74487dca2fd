import { LIMITS, getExampleText } from '@chalkbill/core';
import { SegmentedControl, TextField } from '../../components/index.js';
import { useProfile } from '../../hooks/useProfile.js';
import ClientChips from './ClientChips.js';
import PhotosSection from './PhotosSection.js';
import UnsavedDrafts from './UnsavedDrafts.js';
import VoiceSection from './VoiceSection.js';

const TYPE_OPTIONS = [
  { value: 'estimate', label: 'Estimate', icon: 'document-text-outline' },
  { value: 'invoice', label: 'Invoice', icon: 'receipt-outline' },
];

const JobForm = ({ newDocument }) => {
  const { job, errors, voiceNote, photos, updateJob } = newDocument;
  const { trade, currency } = useProfile();

  return (
    <>
      <UnsavedDrafts />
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
        placeholder={getExampleText(trade, currency)}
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
