import { StyleSheet, View } from 'react-native';
import {
  Announcement,
  Button,
  HardwareBackHandler,
  ProgressBar,
  Screen,
} from '../../components/index.js';
import { useOnboardingForm } from '../../hooks/profile/useOnboardingForm.js';
import { spacing } from '../../theme/index.js';
import BusinessStep from './BusinessStep.js';
import ContactStep from './ContactStep.js';
import MoneyStep from './MoneyStep.js';
import TradeStep from './TradeStep.js';

const STEPS = [
  { Step: BusinessStep, fieldNames: ['name', 'logoId'] },
  { Step: TradeStep, fieldNames: ['trade'] },
  { Step: MoneyStep, fieldNames: ['currency', 'taxRatePct'] },
  { Step: ContactStep, fieldNames: ['phone', 'email', 'address'] },
];

const OnboardingScreen = () => {
  const { control, stepIndex, isLastStep, isSaving, goBack, submitStep } =
    useOnboardingForm(STEPS);
  const { Step } = STEPS[stepIndex];
  const canGoBack = stepIndex > 0;

  // The key starts each step scrolled to the top.
  return (
    <Screen
      key={stepIndex}
      header={
        <View style={styles.header}>
          <Announcement
            role="status"
            message={`Step ${stepIndex + 1} of ${STEPS.length}`}
            variant="eyebrow"
            color="primaryText"
          />
          <ProgressBar
            label="Set-up progress"
            progress={(stepIndex + 1) / STEPS.length}
          />
        </View>
      }
      footer={
        <View style={styles.buttons}>
          {canGoBack && (
            <Button label="Back" variant="secondary" onPress={goBack} />
          )}
          <Button
            label={isLastStep ? 'Finish' : 'Next'}
            trailingIcon={isLastStep ? 'checkmark' : 'arrow-forward'}
            loading={isSaving}
            onPress={submitStep}
            style={styles.submit}
          />
        </View>
      }
    >
      {canGoBack && <HardwareBackHandler onBack={goBack} />}
      <Step control={control} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.sm, padding: spacing.gutter },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  submit: { flexGrow: 1 },
});

export default OnboardingScreen;
