import { StyleSheet } from 'react-native';
import {
  EmptyState,
  LoadingState,
  Screen,
  SearchField,
  TopBar,
} from '../../components/index.js';
import DocumentFilters from '../../components/organisms/lists/DocumentFilters.js';
import { useDashboard } from '../../hooks/documents/useDashboard.js';
import { useDocumentList } from '../../hooks/documents/useDocumentList.js';
import { useSyncRefresh } from '../../hooks/sync/useSyncRefresh.js';
import { spacing, useIsLargeText } from '../../theme/index.js';
import RestoreBanner from '../sync/RestoreBanner.js';
import SyncStatusButton from '../sync/SyncStatusButton.js';
import DocumentList from './DocumentList.js';
import NoDocumentsState from './NoDocumentsState.js';

const NoMatchesState = ({ isLoading, onClear }) =>
  isLoading ? (
    <LoadingState label="Looking through your documents" />
  ) : (
    <EmptyState
      icon="search-outline"
      title="No documents found"
      message="Try another name, number or filter."
      actionLabel="Show all"
      onAction={onClear}
    />
  );

const DocumentsScreen = ({ route }) => {
  const list = useDocumentList(route.params?.filter);
  const isLargeText = useIsLargeText();
  const { overdueCount } = useDashboard();
  const { isRefreshing, refresh } = useSyncRefresh();
  const header = (
    <TopBar large title="Documents" actions={<SyncStatusButton compact />} />
  );

  if (list.totalCount === 0) {
    return (
      <Screen header={header} refreshing={isRefreshing} onRefresh={refresh}>
        <RestoreBanner />
        <NoDocumentsState />
      </Screen>
    );
  }
  return (
    <Screen header={header} scroll={false} padded={false}>
      <SearchField
        label="Search documents"
        placeholder={isLargeText ? 'Search' : 'Client or number'}
        value={list.query}
        onChangeText={list.setQuery}
        style={styles.search}
      />
      <DocumentList
        items={list.items}
        resetKey={list.criteriaKey}
        onEndReached={list.loadMore}
        ListHeaderComponent={
          <>
            <DocumentFilters
              filter={list.filter}
              overdueCount={overdueCount}
              onChange={list.setFilter}
            />
            <RestoreBanner style={styles.banner} />
          </>
        }
        ListEmptyComponent={
          <NoMatchesState
            isLoading={list.isLoading}
            onClear={list.clearCriteria}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
  banner: { marginTop: spacing.sm },
});

export default DocumentsScreen;
