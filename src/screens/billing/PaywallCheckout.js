import { StyleSheet, View } from 'react-native';
import { Banner, Button, Text } from '../../components/index.js';
import { describePlan } from '../../services/billing/wording.js';
import { spacing } from '../../theme/index.js';

const PaywallCheckout = ({ paywall, onClose }) => {
  const { notice, plans, selectedPlan } = paywall;
  const offer =
    paywall.isOnline && selectedPlan && describePlan(selectedPlan, plans);

  return (
    <View style={styles.checkout}>
      {notice && <Banner {...notice} />}
      {offer && (
        <>
          <Text variant="caption" align="center">
            {offer.terms}
          </Text>
          <Button
            label={offer.actionLabel}
            loading={paywall.isPurchasing}
            disabled={paywall.isRestoring}
            onPress={() => paywall.purchase(selectedPlan.id)}
          />
        </>
      )}
      <Button
        label="Continue with the free plan"
        variant="ghost"
        size="small"
        onPress={onClose}
        style={styles.dismiss}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  checkout: { gap: spacing.sm },
  dismiss: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
});

export default PaywallCheckout;
