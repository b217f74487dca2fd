import { useStore } from 'react-redux';

import { useDialog, useServices } from '../../context/index.js';
import { selectHasAiConsent } from '../../services/profile/index.js';
import { usePreferences } from '../profile/usePreferences.js';

/** `ensureConsent` asks until the owner agrees, and resolves to whether they have. */
export const useAiConsent = () => {
  const store = useStore();
  const { aiProviderName } = useServices().settings;
  const { confirm } = useDialog();
  const { setAiConsent } = usePreferences();

  const ensureConsent = async () => {
    if (selectHasAiConsent(store.getState())) {
      return true;
    }
    const hasAgreed = await confirm({
      title: 'Use AI to draft?',
      message: `Your job description, voice note, photos and related prices go to ${aiProviderName}, our AI provider. Your saved client details don’t. You can turn this off in Settings.`,
      icon: 'sparkles',
      confirmLabel: 'Agree and continue',
      cancelLabel: 'Not now',
    });
    if (hasAgreed) {
      await setAiConsent(true);
    }
    return hasAgreed;
  };

  return { ensureConsent };
};
