import { StyleSheet, View } from 'react-native';
import {
  Button,
  IconButton,
  LoadingState,
  Screen,
  SectionHeader,
  Text,
  TopBar,
} from '../../components/index.js';
import CurrencyTotals from '../../components/organisms/dashboard/CurrencyTotals.js';
import OverdueCard from '../../components/organisms/dashboard/OverdueCard.js';
import { ROUTES } from '../../config/routes.js';
import { useClient } from '../../hooks/clients/useClient.js';
import { useClientDocuments } from '../../hooks/clients/useClientDocuments.js';
import { useDeleteClient } from '../../hooks/clients/useDeleteClient.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { spacing } from '../../theme/index.js';
import DocumentList from '../documents/DocumentList.js';
import RestoreBanner from '../sync/RestoreBanner.js';
import ClientFacts from './ClientFacts.js';
import ClientProfile from './ClientProfile.js';
import UnavailableClient from './UnavailableClient.js';

const CreateButtons = ({ onCreate }) => (
  <View style={styles.buttons}>
    <Button
      label="New invoice"
      variant="secondary"
      onPress={() => onCreate('invoice')}
      style={styles.button}
    />
    <Button
      label="New estimate"
      onPress={() => onCreate('estimate')}
      style={styles.button}
    />
  </View>
);

const ClientDetailScreen = ({ route, navigation }) => {
  const { clientId } = route.params;
  const { client, ...loadStatus } = useClient(clientId);
  const { documents, balances, isLoading } = useClientDocuments(clientId);
  const { formatAmount } = useFormatters();
  const deleteClient = useDeleteClient();
  if (!client) {
    return <UnavailableClient clientId={clientId} {...loadStatus} />;
  }

  const handleDelete = async () => {
    if (await deleteClient(client)) {
      navigation.goBack();
    }
  };

  return (
    <Screen
      scroll={false}
      padded={false}
      header={
        <TopBar
          onBack={navigation.goBack}
          actions={
            <>
              <IconButton
                icon="trash-outline"
                label="Delete client"
                onPress={handleDelete}
              />
              <IconButton
                icon="create-outline"
                label="Edit client"
                onPress={() =>
                  navigation.navigate(ROUTES.ClientForm, { clientId })
                }
              />
            </>
          }
        />
      }
      footer={
        <CreateButtons
          onCreate={type =>
            navigation.navigate(ROUTES.NewDocument, { type, clientId })
          }
        />
      }
    >
      <DocumentList
        items={documents}
        showClient={false}
        ListHeaderComponent={
          <View style={styles.overview}>
            <ClientProfile client={client} />
            <RestoreBanner />
            {!isLoading && (
              <>
                <CurrencyTotals
                  currencies={balances}
                  formatAmount={formatAmount}
                />
                <OverdueCard
                  currencies={balances}
                  formatAmount={formatAmount}
                />
              </>
            )}
            <ClientFacts client={client} />
            <SectionHeader title="Documents" />
          </View>
        }
        ListEmptyComponent={
          isLoading ? (
            <LoadingState label="Loading their documents" />
          ) : (
            <Text color="textSecondary">
              Their estimates and invoices will show here.
            </Text>
          )
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  overview: { gap: spacing.lg, paddingBottom: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%', paddingHorizontal: spacing.sm },
});

export default ClientDetailScreen;
