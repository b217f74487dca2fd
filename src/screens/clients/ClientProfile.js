import { StyleSheet, View } from 'react-native';
import { Avatar, Card, Icon, Text } from '../../components/index.js';
import { useContactActions } from '../../hooks/clients/useContactActions.js';
import { spacing } from '../../theme/index.js';

/** The client's name above one-tap buttons to call, text, email or find them. */
const ClientProfile = ({ client }) => {
  const contactActions = useContactActions(client);

  return (
    <>
      <View style={styles.identity}>
        <Avatar name={client.name} size={72} />
        <Text role="heading" variant="title" align="center" style={styles.name}>
          {client.name}
        </Text>
      </View>
      <View style={styles.actions}>
        {contactActions.map(({ label, icon, disabled, onPress }) => (
          <Card
            key={label}
            padded={false}
            disabled={disabled}
            onPress={onPress}
            style={styles.action}
          >
            <Icon name={icon} size={22} color="primaryText" />
            <Text variant="tag">{label}</Text>
          </Card>
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.md },
  name: { alignSelf: 'stretch' },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
});

export default ClientProfile;
