import { useEffect, useState } from 'react';
import { createProfileFormSchema, isCurrencyCode } from '@chalkbill/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useSnackbar } from '../../context/index.js';
import { useFormatters } from '../common/useFormatters.js';
import { useProfileActions } from './useProfileActions.js';
import { useSession } from '../auth/useSession.js';
import { useUnsavedInput } from '../common/useUnsavedInput.js';

const createDefaultValues = ({ deviceCurrency, email }) => ({
  name: '',
  logoId: null,
  trade: null,
  currency: isCurrencyCode(deviceCurrency) ? deviceCurrency : null,
  taxRatePct: '',
  email,
  phone: '',
  address: '',
});

const createStepsSchema = (steps, locale) => {
  const fieldNames = steps.flatMap(step => step.fieldNames);
  return createProfileFormSchema({ locale }).pick(
    Object.fromEntries(fieldNames.map(name => [name, true])),
  );
};

/**
 * One form across `steps`, each of which lists its `fieldNames`. The values and
 * the step index survive a restart. The last step creates the profile.
 */
export const useOnboardingForm = steps => {
  const { user } = useSession();
  const { locale, deviceCurrency } = useFormatters();
  const { createProfile } = useProfileActions();
  const { showError } = useSnackbar();
  const { initialInput, saveInput, clearInput } = useUnsavedInput('onboarding');
  const [stepIndex, setStepIndex] = useState(initialInput?.stepIndex ?? 0);
  const isLastStep = stepIndex === steps.length - 1;

  const { control, formState, getValues, handleSubmit, reset, subscribe } =
    useForm({
      resolver: zodResolver(
        createStepsSchema(steps.slice(0, stepIndex + 1), locale),
      ),
      defaultValues:
        initialInput?.values ??
        createDefaultValues({ deviceCurrency, email: user.email }),
    });

  // Clears the submitted flag, or a new step would show errors while typing.
  useEffect(() => {
    reset(undefined, { keepValues: true });
  }, [reset, stepIndex]);

  useEffect(() => {
    const saveProgress = () => saveInput({ stepIndex, values: getValues() });
    saveProgress();
    return subscribe({ formState: { values: true }, callback: saveProgress });
  }, [getValues, saveInput, stepIndex, subscribe]);

  const finishOnboarding = async profileFields => {
    try {
      await createProfile(profileFields);
      await clearInput();
    } catch (error) {
      showError(error);
    }
  };

  return {
    control,
    stepIndex,
    isLastStep,
    isSaving: isLastStep && formState.isSubmitting,
    goBack: () => setStepIndex(stepIndex - 1),
    submitStep: handleSubmit(
      isLastStep ? finishOnboarding : () => setStepIndex(stepIndex + 1),
    ),
  };
};
