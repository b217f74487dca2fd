import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  IconButton,
  LoadingState,
  RecordList,
  Screen,
  SearchField,
  TopBar,
} from '../../components/index.js';
import ClientCard from '../../components/organisms/lists/ClientCard.js';
import { ROUTES } from '../../config/routes.js';
import { useClients } from '../../hooks/clients/useClients.js';
import { useRestoreProgress } from '../../hooks/sync/useRestoreProgress.js';
import { useSyncRefresh } from '../../hooks/sync/useSyncRefresh.js';
import { spacing } from '../../theme/index.js';
import RestoreBanner from '../sync/RestoreBanner.js';

const NoMatchesState = ({ isLoading }) =>
  isLoading ? (
    <LoadingState label="Looking through your clients" />
  ) : (
    <EmptyState
      icon="search-outline"
      title="No clients found"
      message="Try another name, email or phone number."
    />
  );

const ClientsScreen = ({ navigation }) => {
  const [query, setQuery] = useState('');
  const { clients, totalCount, isLoading, loadMore } = useClients({ query });
  const { isRestoring } = useRestoreProgress();
  const { isRefreshing, refresh } = useSyncRefresh();

  const openForm = () => navigation.navigate(ROUTES.ClientForm);
  const openImport = () =>
    navigation.navigate(ROUTES.ImportData, { kind: 'clients' });
  const openClient = useCallback(
    clientId => navigation.navigate(ROUTES.ClientDetail, { clientId }),
    [navigation],
  );
  const renderItem = useCallback(
    ({ item }) => <ClientCard client={item} onOpen={openClient} />,
    [openClient],
  );

  const header = (
    <TopBar
      large
      title="Clients"
      actions={
        <>
          <IconButton
            icon="download-outline"
            label="Import clients"
            onPress={openImport}
          />
          <IconButton
            icon="person-add-outline"
            label="Add client"
            color="primaryText"
            onPress={openForm}
          />
        </>
      }
    />
  );

  if (totalCount === 0 && !isRestoring) {
    return (
      <Screen
        header={header}
        refreshing={isRefreshing}
        onRefresh={refresh}
        style={styles.emptyPage}
      >
        <EmptyState
          icon="people-outline"
          title="No clients yet"
          message="Save a client once, and their details fill in on every estimate and invoice."
          actionLabel="Add your first client"
          onAction={openForm}
          style={styles.emptyState}
        />
        <Button
          label="Import from a file"
          variant="ghost"
          size="small"
          onPress={openImport}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} scroll={false} padded={false}>
      <SearchField
        label="Search clients"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <RecordList
        data={clients}
        renderItem={renderItem}
        resetKey={query}
        refreshing={isRefreshing}
        onRefresh={refresh}
        onEndReached={loadMore}
        ListHeaderComponent={<RestoreBanner style={styles.banner} />}
        ListHeaderComponentStyle={styles.listHeader}
        ListEmptyComponent={
          <NoMatchesState isLoading={isLoading || isRestoring} />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  emptyPage: { justifyContent: 'center' },
  emptyState: { flexGrow: 0, paddingVertical: 0 },
  search: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
  listHeader: { paddingTop: spacing.sm },
  banner: { marginBottom: spacing.lg },
});

export default ClientsScreen;
