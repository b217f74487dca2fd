import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  ListRow,
  LoadingState,
  SearchField,
  Sheet,
} from '../../components/index.js';
import { useClients } from '../../hooks/clients/useClients.js';
import { spacing } from '../../theme/index.js';
import QuickClientForm from './QuickClientForm.js';

const ClientPicker = ({ onSelect }) => {
  const [query, setQuery] = useState('');
  const { clients, totalCount, isLoading, loadMore } = useClients({ query });
  const [isCreating, setIsCreating] = useState(totalCount === 0);
  const typedName = query.trim();

  if (isCreating) {
    return (
      <QuickClientForm
        name={typedName}
        onCreated={onSelect}
        onBack={totalCount > 0 ? () => setIsCreating(false) : null}
      />
    );
  }
  return (
    <>
      <SearchField
        label="Search clients"
        value={query}
        onChangeText={setQuery}
        autoCapitalize="words"
        style={styles.search}
      />
      <BottomSheetFlatList
        data={clients}
        keyExtractor={client => client.id}
        keyboardShouldPersistTaps="handled"
        onEndReached={loadMore}
        ListHeaderComponent={
          <ListRow
            icon="person-add-outline"
            title="New client"
            subtitle={typedName}
            onPress={() => setIsCreating(true)}
          />
        }
        renderItem={({ item: client }) => (
          <ListRow
            avatarName={client.name}
            title={client.name}
            subtitle={client.email || client.phone}
            showChevron={false}
            onPress={() => onSelect(client)}
          />
        )}
        ListEmptyComponent={
          isLoading ? (
            <LoadingState label="Loading clients" />
          ) : (
            <EmptyState
              icon="search-outline"
              title="No client found"
              message="Check the spelling, or add them as a new client."
            />
          )
        }
      />
    </>
  );
};

const ClientPickerSheet = ({ visible, onSelect, onClose }) => {
  const handleSelect = client => {
    onClose();
    onSelect(client);
  };

  return (
    <Sheet visible={visible} title="Client" scroll={false} onClose={onClose}>
      <ClientPicker onSelect={handleSelect} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
});

export default ClientPickerSheet;
