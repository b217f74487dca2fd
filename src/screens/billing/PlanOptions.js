import { StyleSheet, View } from 'react-native';
import { Banner, LoadingState } from '../../components/index.js';
import PlanCard from '../../components/organisms/billing/PlanCard.js';
import { getErrorMessage } from '../../config/errorMessages.js';
import { describePlan } from '../../services/billing/wording.js';
import { spacing } from '../../theme/index.js';

const PlanOptions = ({ paywall }) => {
  const { plans, plansError, selectedPlan } = paywall;

  if (!paywall.isOnline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        title="Offline"
        message="Connect to see the prices, subscribe or restore a purchase."
      />
    );
  }
  if (selectedPlan) {
    return (
      <View role="radiogroup" aria-label="Plan" style={styles.plans}>
        {plans.map(plan => (
          <PlanCard
            key={plan.id}
            description={describePlan(plan, plans)}
            selected={plan === selectedPlan}
            disabled={paywall.isBusy}
            onPress={() => paywall.selectPlan(plan.id)}
          />
        ))}
      </View>
    );
  }
  return plansError ? (
    <Banner
      tone="danger"
      title="Couldn't load the prices"
      message={getErrorMessage(plansError)}
      actionLabel="Try again"
      onAction={paywall.reloadPlans}
    />
  ) : (
    <LoadingState label="Getting prices from the store" />
  );
};

const styles = StyleSheet.create({
  plans: { gap: spacing.sm },
});

export default PlanOptions;
