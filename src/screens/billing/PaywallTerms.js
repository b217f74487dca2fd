import { StyleSheet, View } from 'react-native';
import { Button, Text } from '../../components/index.js';
import { useLegalPages } from '../../hooks/common/useLegalPages.js';
import { spacing } from '../../theme/index.js';

const LEGAL_LINKS = [
  { name: 'terms', label: 'Terms' },
  { name: 'privacy', label: 'Privacy' },
];

const PaywallTerms = ({ paywall }) => {
  const { openLegalPage } = useLegalPages();

  return (
    <View style={styles.terms}>
      <View style={styles.links}>
        <Button
          label="Restore purchases"
          variant="ghost"
          size="small"
          loading={paywall.isRestoring}
          disabled={paywall.isPurchasing || !paywall.isOnline}
          onPress={paywall.restore}
        />
        {LEGAL_LINKS.map(({ name, label }) => (
          <Button
            key={name}
            role="link"
            label={label}
            variant="ghost"
            size="small"
            onPress={() => openLegalPage(name)}
          />
        ))}
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        Billed to your store account. To avoid a charge, cancel in the store's
        subscription settings at least 24 hours before a trial or period ends.
        Fair-use limits apply.
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  terms: { marginTop: -spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: -spacing.md,
  },
});

export default PaywallTerms;
