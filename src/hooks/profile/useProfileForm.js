import { createProfileFormSchema, toProfileFormValues } from '@chalkbill/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, useRoute } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useEffect, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useSnackbar } from '../../context/index.js';
import { useDiscardGuard } from '../common/useDiscardGuard.js';
import { useFormatters } from '../common/useFormatters.js';
import { useProfile } from './useProfile.js';
import { useProfileActions } from './useProfileActions.js';
import { useUnsavedInput } from '../common/useUnsavedInput.js';

/** The entries of `fields` that differ from `baseline`, or null if none does. */
const findChanges = (fields, baseline) => {
  const entries = Object.entries(fields).filter(
    ([name, value]) => !isEqual(value, baseline[name]),
  );
  return entries.length > 0 ? Object.fromEntries(entries) : null;
};

/**
 * A Settings page's form over `fieldNames`. Only edited fields are saved, so a
 * change that syncs in meanwhile survives. `confirmChanges(changes)` may veto a save.
 */
export const useProfileForm = (
  fieldNames,
  { confirmChanges = () => true } = {},
) => {
  const navigation = useNavigation();
  const { showError, showSnackbar } = useSnackbar();
  const { locale } = useFormatters();
  const { updateProfile } = useProfileActions();
  const { initialInput, saveInput, clearInput } = useUnsavedInput(
    useRoute().name,
  );
  const [openedProfile] = useState(useProfile());
  const [isSaved, setIsSaved] = useState(false);

  const [openedValues] = useState(() =>
    toProfileFormValues(openedProfile, { locale }),
  );
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: { ...openedValues, ...initialInput },
    resolver: zodResolver(
      createProfileFormSchema({ locale, profile: openedProfile }).pick(
        Object.fromEntries(fieldNames.map(name => [name, true])),
      ),
    ),
  });
  const values = useWatch({ control });
  const unsavedValues = useMemo(
    () => (isSaved ? null : findChanges(values, openedValues)),
    [isSaved, openedValues, values],
  );

  useDiscardGuard(unsavedValues !== null, clearInput);

  useEffect(() => {
    saveInput(unsavedValues);
  }, [saveInput, unsavedValues]);

  // In an effect, so that the discard guard has released the route first.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  const saveFields = async fields => {
    const changes = findChanges(fields, openedProfile);
    if (changes) {
      if (!(await confirmChanges(changes))) {
        return;
      }
      await updateProfile(changes, { openedProfile });
      showSnackbar({ message: 'Settings saved' });
    }
    setIsSaved(true);
  };

  return {
    control,
    setValue,
    isSaving: formState.isSubmitting,
    submitForm: handleSubmit(fields => saveFields(fields).catch(showError)),
  };
};
