import { TopBar } from '../../components/index.js';
import { useImport } from '../../hooks/exchange/useImport.js';
import ChooseFileStep from './ChooseFileStep.js';
import DoneStep from './DoneStep.js';
import { IMPORT_KINDS } from './importKinds.js';
import PreviewStep from './PreviewStep.js';
import SavingStep from './SavingStep.js';

const STEPS = {
  choose: ChooseFileStep,
  preview: PreviewStep,
  saving: SavingStep,
  done: DoneStep,
};

const ImportDataScreen = ({ navigation, route }) => {
  const { kind } = route.params;
  const importer = useImport(kind);
  const Step = STEPS[importer.step];

  return (
    <Step
      kind={kind}
      importer={importer}
      header={
        <TopBar title={IMPORT_KINDS[kind].title} onBack={navigation.goBack} />
      }
    />
  );
};

export default ImportDataScreen;
