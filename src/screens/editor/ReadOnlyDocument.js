import { useNavigation } from '@react-navigation/native';
import { Banner, Button, Screen, TopBar } from '../../components/index.js';
import { ROUTES } from '../../config/routes.js';
import DocumentLines from '../documents/DocumentLines.js';
import JobInputSection from './JobInputSection.js';

const READ_ONLY_MESSAGES = {
  converted: "This estimate became an invoice, so it can't be changed.",
  void: "This invoice is void, so it can't be changed.",
};

const ReadOnlyDocument = ({ document, state }) => {
  const navigation = useNavigation();

  return (
    <Screen
      header={
        <TopBar
          title={document.number}
          subtitle={document.clientSnapshot.name}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button
          icon="eye-outline"
          label="Preview"
          onPress={() =>
            navigation.navigate(ROUTES.Preview, { documentId: document.id })
          }
        />
      }
    >
      <Banner
        icon="lock-closed-outline"
        title="Read-only"
        message={READ_ONLY_MESSAGES[state.outcome]}
      />
      <DocumentLines document={document} state={state} />
      <JobInputSection document={document} />
    </Screen>
  );
};

export default ReadOnlyDocument;
