import { useState } from 'react';
import { LIMITS } from '@chalkbill/core';
import { Banner, Button, Text, TextField } from '../../components/index.js';
import VoiceRecorder from '../../components/organisms/capture/VoiceRecorder.js';
import { useAllowance } from '../../hooks/billing/useAllowance.js';
import { useIsOnline } from '../../hooks/common/useIsOnline.js';
import { useVoiceNote } from '../../hooks/capture/useVoiceNote.js';

const RevisionRequestForm = ({
  revision,
  instruction,
  onChangeInstruction,
}) => {
  const isOnline = useIsOnline();
  const { isPro, remainingGenerations } = useAllowance();
  const [recording, setRecording] = useState(null);
  const voiceNote = useVoiceNote({
    recording,
    onChange: setRecording,
    onTranscript: transcript => {
      onChangeInstruction(`${instruction} ${transcript}`.trim());
      setRecording(null);
    },
  });

  return (
    <>
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title="Offline"
          message="Asking needs a connection. Quick entry works without one."
        />
      )}
      <TextField
        label="What should change?"
        placeholder="Add the hallway, drop the primer"
        multiline
        characterLimit={LIMITS.jobTextLength}
        value={instruction}
        error={revision.errorMessage}
        onChangeText={onChangeInstruction}
      />
      <VoiceRecorder voiceNote={voiceNote} label="Say the change" />
      <Button
        icon="sparkles"
        label="Show changes"
        loading={revision.isPending}
        disabled={!isOnline || voiceNote.isBusy || instruction.trim() === ''}
        onPress={() => revision.requestChanges(instruction)}
      />
      {!isPro && (
        <Text variant="caption" color="textSecondary" align="center">
          {`Counts as one free generation. ${remainingGenerations} left.`}
        </Text>
      )}
    </>
  );
};

export default RevisionRequestForm;
