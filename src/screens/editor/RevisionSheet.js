import { applyChanges } from '@chalkbill/core';
import { Banner, Button, Sheet } from '../../components/index.js';
import ChangeList from '../../components/organisms/editor/ChangeList.js';
import { useExclusiveRunner } from '../../hooks/common/useExclusiveRunner.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useRevision } from '../../hooks/editor/useRevision.js';
import { useUnsavedText } from '../../hooks/common/useUnsavedText.js';
import RevisionRequestForm from './RevisionRequestForm.js';

const RevisionSteps = ({
  revision,
  documentId,
  currency,
  onTransformLines,
  onClose,
}) => {
  const { proposal, resetRevision } = revision;
  const { locale } = useFormatters();
  const runTask = useExclusiveRunner();
  const [instruction, setInstruction] = useUnsavedText('revision', documentId);

  if (proposal === null) {
    return (
      <RevisionRequestForm
        revision={revision}
        instruction={instruction}
        onChangeInstruction={setInstruction}
      />
    );
  }

  const handleApply = () => {
    const applyProposal = lines => applyChanges(lines, proposal.changes);
    if (onTransformLines(applyProposal, 'Changes applied')) {
      setInstruction('');
      onClose();
      resetRevision();
    }
  };

  return (
    <>
      {proposal.notices.map((notice, index) => (
        <Banner key={index} tone="warning" message={notice.message} />
      ))}
      <ChangeList changes={proposal.changes} format={{ currency, locale }} />
      <Button label="Apply changes" onPress={() => runTask(handleApply)} />
      <Button label="Ask differently" variant="ghost" onPress={resetRevision} />
    </>
  );
};

/** The revision lives outside the sheet, so closing it loses no paid-for proposal. */
const RevisionSheet = ({ visible, form, documentType, ...stepProps }) => {
  const revision = useRevision({ form, documentType });

  return (
    <Sheet
      visible={visible}
      title="Ask for a change"
      subtitle="You see the changes before they apply."
      onClose={stepProps.onClose}
    >
      <RevisionSteps revision={revision} {...stepProps} />
    </Sheet>
  );
};

export default RevisionSheet;
