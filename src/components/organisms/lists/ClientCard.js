import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsLargeText } from '../../../theme/index.js';
import Avatar from '../../atoms/Avatar.js';
import Icon from '../../atoms/Icon.js';
import Text from '../../atoms/Text.js';
import Card from '../../molecules/Card.js';

const ClientCard = ({ client, onOpen }) => {
  const isLargeText = useIsLargeText();
  const contactLine = client.email || client.phone || client.address;

  return (
    <Card onPress={() => onOpen(client.id)} style={styles.card}>
      {!isLargeText && <Avatar name={client.name} />}
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={isLargeText ? undefined : 2}>
          {client.name}
        </Text>
        {contactLine !== '' && (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={isLargeText ? undefined : 1}
          >
            {contactLine}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    marginBottom: spacing.sm,
  },
  text: { flex: 1 },
});

export default memo(ClientCard);
