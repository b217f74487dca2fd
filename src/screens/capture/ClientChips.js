import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow, SectionHeader } from '../../components/index.js';
import { useClient } from '../../hooks/clients/useClient.js';
import { useRecentClients } from '../../hooks/clients/useRecentClients.js';
import { spacing } from '../../theme/index.js';
import ClientPickerSheet from '../clients/ClientPickerSheet.js';

const RECENT_CLIENT_COUNT = 6;

const ClientChips = ({ clientId, onChange }) => {
  const recentClients = useRecentClients(RECENT_CLIENT_COUNT);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // A client chosen other than by chip goes first, and `key` scrolls back to it.
  const [pinnedId, setPinnedId] = useState(clientId);
  const { client: pinnedClient } = useClient(pinnedId);
  const clients = pinnedClient
    ? [pinnedClient, ...recentClients.filter(({ id }) => id !== pinnedId)]
    : recentClients;

  const handleOpenPicker = () => setIsPickerOpen(true);

  const handlePick = ({ id }) => {
    setPinnedId(id);
    onChange(id);
  };

  return (
    <View style={styles.section}>
      <SectionHeader
        title="Client"
        variant="eyebrow"
        actionLabel={clients.length > 0 ? 'Find or add' : null}
        onAction={handleOpenPicker}
      />
      <ChipRow key={pinnedId} label="Recent clients">
        {clients.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            selected={id === clientId}
            onPress={() => onChange(id === clientId ? null : id)}
          />
        ))}
        {clients.length === 0 && (
          <Chip
            icon="person-add-outline"
            label="Add a client"
            onPress={handleOpenPicker}
          />
        )}
      </ChipRow>
      <ClientPickerSheet
        visible={isPickerOpen}
        onSelect={handlePick}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});

export default ClientChips;
