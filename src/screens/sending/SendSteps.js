import { useState } from 'react';
import { useSendFlow } from '../../hooks/sending/useSendFlow.js';
import ChannelStep from './ChannelStep.js';
import EmailStep from './EmailStep.js';

const SendSteps = ({ view, purpose, printOptions, sendTask, onSent }) => {
  const { isRunning, runTask } = sendTask;
  const flow = useSendFlow({ view, purpose, printOptions, runTask, onSent });
  const [isComposing, setIsComposing] = useState(false);

  return isComposing ? (
    <EmailStep
      flow={flow}
      isSending={isRunning}
      onBack={() => setIsComposing(false)}
    />
  ) : (
    <ChannelStep
      document={view.document}
      flow={flow}
      isSharing={isRunning}
      onEmail={() => setIsComposing(true)}
    />
  );
};

export default SendSteps;
