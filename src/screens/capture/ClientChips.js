import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow, SectionHeader } from '../../components/index.js';
import { useRecentClients } from '../../hooks/useRecentClients.js';
import { spacing } from '../../theme/index.js';
import ClientPickerSheet from '../clients/ClientPickerSheet.js';

const RECENT_CLIENT_COUNT = 4;

/** The chips wrap, so that the chosen client is never scrolled out of view. */
const ClientChips = ({ clientId, client, onChange }) => {
  const recentClients = useRecentClients(RECENT_CLIENT_COUNT);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isRecent = recentClients.some(({ id }) => id === clientId);
  const clients =
    client && !isRecent
      ? [client, ...recentClients].slice(0, RECENT_CLIENT_COUNT)
      : recentClients;
  const handleOpenPicker = () => setIsPickerOpen(true);

  return (
    <View style={styles.section}>
      <SectionHeader
        title="Client"
        variant="eyebrow"
        actionLabel={clients.length > 0 ? 'Find or add' : null}
        onAction={handleOpenPicker}
      />
      <ChipRow wrap label="Recent clients">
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
        onSelect={({ id }) => onChange(id)}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});

export default ClientChips;
