import { useWindowDimensions } from 'react-native';
import { Button, Screen, TopBar } from '../../components/index.js';
import { usePaywall } from '../../hooks/usePaywall.js';
import PaywallCheckout from './PaywallCheckout.js';
import PaywallPitch from './PaywallPitch.js';
import PaywallTerms from './PaywallTerms.js';
import PlanOptions from './PlanOptions.js';
import ProBenefits from './ProBenefits.js';

// Below this window height a sticky checkout would cover the plans.
const MIN_STICKY_CHECKOUT_WINDOW_HEIGHT = 720;

const PaywallScreen = ({ navigation, route }) => {
  const paywall = usePaywall();
  const { height, fontScale } = useWindowDimensions();
  const isTall = height / fontScale >= MIN_STICKY_CHECKOUT_WINDOW_HEIGHT;

  const handleClose = () => {
    // The second tap of a double tap would also close the interrupted screen.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  const header = (
    <TopBar
      title="Chalkbill Pro"
      backIcon="close"
      backLabel="Close"
      onBack={handleClose}
    />
  );
  const benefits = <ProBenefits allowance={paywall.allowance} />;
  const checkout = <PaywallCheckout paywall={paywall} onClose={handleClose} />;

  if (paywall.allowance.isPro) {
    return (
      <Screen
        header={header}
        footer={<Button label="Continue" onPress={handleClose} />}
      >
        <PaywallPitch reason="subscribed" />
        {benefits}
      </Screen>
    );
  }

  return (
    <Screen header={header} footer={isTall && checkout}>
      <PaywallPitch reason={route.params?.reason} />
      {benefits}
      <PlanOptions paywall={paywall} />
      {!isTall && checkout}
      <PaywallTerms paywall={paywall} />
    </Screen>
  );
};

export default PaywallScreen;
