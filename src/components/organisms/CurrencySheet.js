import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { searchCurrencies } from '@chalkbill/core';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { spacing } from '../../theme/index.js';
import EmptyState from '../molecules/EmptyState.js';
import OptionRow from '../molecules/OptionRow.js';
import SearchField from '../molecules/SearchField.js';
import Sheet from './Sheet.js';

/** Without a query, the selected currency comes first. */
const listCurrencies = (query, selectedCode) => {
  const matches = searchCurrencies(query);
  if (query.trim() !== '') {
    return matches;
  }
  return [
    ...matches.filter(({ code }) => code === selectedCode),
    ...matches.filter(({ code }) => code !== selectedCode),
  ];
};

const CurrencyList = ({ value, onSelect }) => {
  const [query, setQuery] = useState('');

  return (
    <>
      <SearchField
        label="Search currencies"
        placeholder="Search"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <BottomSheetFlatList
        data={listCurrencies(query, value)}
        keyExtractor={currency => currency.code}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        contentContainerStyle={styles.list}
        renderItem={({ item: { code, name } }) => (
          <OptionRow
            option={{ label: code, description: name }}
            selected={code === value}
            onPress={() => onSelect(code)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No currency found"
            message="Try its name or three-letter code, such as EUR."
          />
        }
      />
    </>
  );
};

const CurrencySheet = ({ visible, value, onChange, onClose }) => {
  const handleSelect = code => {
    onClose();
    onChange(code);
  };

  return (
    <Sheet visible={visible} title="Currency" scroll={false} onClose={onClose}>
      <CurrencyList value={value} onSelect={handleSelect} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});

export default CurrencySheet;
