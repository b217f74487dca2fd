import { StyleSheet, View } from 'react-native';
import { getRegionSuggestions } from '@chalkbill/core';
import { ListGroup, Text } from '../../components/index.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { spacing } from '../../theme/index.js';

const ClientFacts = ({ client }) => {
  const { region } = useFormatters();
  const facts = [
    { label: 'Phone', value: client.phone },
    { label: 'Email', value: client.email },
    { label: 'Address', value: client.address },
    {
      label: getRegionSuggestions(region).clientTaxIdLabel,
      value: client.taxId,
    },
    { label: 'Notes', value: client.notes },
  ].filter(({ value }) => value !== '');
  if (facts.length === 0) {
    return null;
  }

  return (
    <ListGroup label="Details">
      {facts.map(({ label, value }) => (
        <View key={label} style={styles.fact}>
          <Text variant="tag" color="textSecondary">
            {label}
          </Text>
          <Text selectable>{value}</Text>
        </View>
      ))}
    </ListGroup>
  );
};

const styles = StyleSheet.create({
  fact: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
});

export default ClientFacts;
