import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWatch } from 'react-hook-form';
import { ListGroup, ListRow } from '../../components/index.js';
import { useClient } from '../../hooks/clients/useClient.js';
import { spacing } from '../../theme/index.js';
import SectionError from './SectionError.js';

const ClientSection = ({ control, isDraft, onPress }) => {
  const [clientId, clientSnapshot] = useWatch({
    control,
    name: ['clientId', 'clientSnapshot'],
  });
  const { client } = useClient(clientId);
  const { name, email, phone } = isDraft && client ? client : clientSnapshot;

  return (
    <View style={styles.section}>
      <ListGroup label="Client">
        {name ? (
          <ListRow
            avatarName={name}
            title={name}
            subtitle={email || phone}
            accessibilityHint="Changes the client"
            onPress={onPress}
          />
        ) : (
          <ListRow
            icon="person-add-outline"
            title="Choose a client"
            onPress={onPress}
          />
        )}
      </ListGroup>
      <SectionError control={control} name="clientId" />
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});

export default memo(ClientSection);
