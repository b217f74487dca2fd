import {
  Banner,
  Button,
  ListGroup,
  PageIntro,
  Screen,
  SettingRow,
  TopBar,
} from '../../components/index.js';
import { ROUTES } from '../../config/routes.js';
import { useAccountDeletion } from '../../hooks/auth/useAccountDeletion.js';
import { useSubscription } from '../../hooks/billing/useSubscription.js';

const DeleteAccountScreen = ({ navigation }) => {
  const { requestDeletion, isDeleting, errorMessage } = useAccountDeletion();
  const { manageSubscription } = useSubscription();

  return (
    <Screen
      header={<TopBar title="Delete account" onBack={navigation.goBack} />}
      footer={
        <>
          {errorMessage && <Banner tone="danger" message={errorMessage} />}
          <Button
            label="Delete my account"
            variant="danger"
            loading={isDeleting}
            onPress={requestDeletion}
          />
        </>
      }
    >
      <PageIntro title="This can’t be undone">
        Your documents, payments, clients, prices and photos are erased from
        this phone and from your account.
      </PageIntro>
      <Banner
        tone="warning"
        title="This doesn’t cancel your subscription"
        message="If you pay for Pro, cancel it in your app store first, or you’ll still be charged."
        actionLabel="Manage subscription"
        onAction={manageSubscription}
      />
      <ListGroup>
        <SettingRow
          icon="share-outline"
          label="Export your data first"
          subtitle="You may need to keep invoices for tax"
          onPress={() => navigation.navigate(ROUTES.ExportData)}
        />
      </ListGroup>
    </Screen>
  );
};

export default DeleteAccountScreen;
