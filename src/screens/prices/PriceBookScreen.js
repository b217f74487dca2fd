import { useState } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {
  Button,
  EmptyState,
  IconButton,
  LoadingState,
  Screen,
  SearchField,
  TopBar,
} from '../../components/index.js';
import RecordList from '../../components/organisms/RecordList.js';
import { ROUTES } from '../../config/routes.js';
import { usePriceForm } from '../../hooks/prices/usePriceForm.js';
import { usePrices } from '../../hooks/prices/usePrices.js';
import { spacing } from '../../theme/index.js';
import PriceRow from './PriceRow.js';
import PriceSheet from './PriceSheet.js';

const EmptyPriceList = ({ isLoading, hasPrices }) => {
  if (isLoading) {
    return <LoadingState label="Loading your prices" />;
  }
  return hasPrices ? (
    <EmptyState
      icon="search-outline"
      title="No prices found"
      message="Try another word, or add it as a new price."
    />
  ) : (
    <EmptyState
      icon="bookmark-outline"
      title="No prices yet"
      message="Chalkbill remembers your prices from the estimates and invoices that you send. You can also add or import them here."
    />
  );
};

const PriceBookScreen = ({ navigation }) => {
  const [query, setQuery] = useState('');
  const { prices, totalCount, isLoading, loadMore } = usePrices({ query });
  const priceForm = usePriceForm();
  const openForm = useLatestCallback(priceForm.openForm);
  const hasPrices = totalCount > 0;

  return (
    <Screen
      scroll={false}
      padded={false}
      header={
        <TopBar
          title="Price book"
          onBack={navigation.goBack}
          actions={
            <IconButton
              icon="download-outline"
              label="Import prices"
              onPress={() =>
                navigation.navigate(ROUTES.ImportData, { kind: 'prices' })
              }
            />
          }
        />
      }
      footer={
        <Button icon="add" label="Add a price" onPress={() => openForm(null)} />
      }
    >
      {hasPrices && (
        <SearchField
          label="Search prices"
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      <RecordList
        resetKey={query}
        data={prices}
        renderItem={({ item }) => <PriceRow price={item} onPress={openForm} />}
        ListEmptyComponent={
          <EmptyPriceList isLoading={isLoading} hasPrices={hasPrices} />
        }
        onEndReached={loadMore}
      />
      <PriceSheet priceForm={priceForm} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: {
    marginHorizontal: spacing.gutter,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
  },
});

export default PriceBookScreen;
