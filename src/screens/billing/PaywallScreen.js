import { Button, Screen, TopBar } from '../../components/index.js';
import { usePaywall } from '../../hooks/billing/usePaywall.js';
import { useIsCompactHeight, useIsLargeText } from '../../theme/index.js';
import PaywallCheckout from './PaywallCheckout.js';
import PaywallPitch from './PaywallPitch.js';
import PaywallTerms from './PaywallTerms.js';
import PlanOptions from './PlanOptions.js';
import ProBenefits from './ProBenefits.js';

const PaywallScreen = ({ navigation, route }) => {
  const paywall = usePaywall();
  const isCompactHeight = useIsCompactHeight();
  // In large text a sticky checkout would fill over half of the window.
  const isCheckoutSticky = !useIsLargeText();

  const header = (
    <TopBar
      title="Chalkbill Pro"
      backIcon="close"
      backLabel="Close"
      onBack={navigation.goBack}
    />
  );
  const benefits = <ProBenefits allowance={paywall.allowance} />;
  const checkout = (
    <PaywallCheckout paywall={paywall} onClose={navigation.goBack} />
  );

  if (paywall.allowance.isPro) {
    return (
      <Screen
        header={header}
        footer={<Button label="Continue" onPress={navigation.goBack} />}
      >
        <PaywallPitch reason="subscribed" />
        {benefits}
      </Screen>
    );
  }

  return (
    <Screen header={header} footer={isCheckoutSticky && checkout}>
      <PaywallPitch reason={route.params?.reason} />
      {!isCompactHeight && benefits}
      <PlanOptions paywall={paywall} />
      {!isCheckoutSticky && checkout}
      {isCompactHeight && benefits}
      <PaywallTerms paywall={paywall} />
    </Screen>
  );
};

export default PaywallScreen;
