import { IconButton, Screen, TopBar } from '../../components/index.js';
import { useDialog } from '../../context/index.js';
import { useNewDocument } from '../../hooks/capture/useNewDocument.js';
import GenerateFooter from './GenerateFooter.js';
import GenerationProgress from './GenerationProgress.js';
import JobForm from './JobForm.js';

const NewDocumentScreen = ({ navigation, route }) => {
  const { confirm } = useDialog();
  const newDocument = useNewDocument(route.params ?? {});
  const { job, generation } = newDocument;

  const handleClear = async () => {
    const isConfirmed = await confirm({
      title: 'Start over?',
      message: 'The description, voice note and photos will be removed.',
      confirmLabel: 'Clear job',
      tone: 'danger',
      icon: 'refresh',
    });
    if (isConfirmed) {
      newDocument.clearJob();
    }
  };

  if (generation.progress) {
    return (
      <Screen header={<TopBar title="New document" />}>
        <GenerationProgress
          job={job}
          progress={generation.progress}
          onCancel={generation.stopGeneration}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <TopBar
          title="New document"
          backIcon="close"
          backLabel="Close"
          onBack={navigation.goBack}
          actions={
            newDocument.canClear && (
              <IconButton
                icon="refresh"
                label="Start over"
                onPress={handleClear}
              />
            )
          }
        />
      }
      footer={
        <GenerateFooter
          error={newDocument.submitError}
          onDismissError={newDocument.dismissSubmitError}
          disabled={!newDocument.canSubmit}
          onGenerate={newDocument.generateDraft}
          onStartBlank={newDocument.startBlankDraft}
        />
      }
    >
      <JobForm newDocument={newDocument} />
    </Screen>
  );
};

export default NewDocumentScreen;
