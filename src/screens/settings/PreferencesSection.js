import { useState } from 'react';
import {
  ListGroup,
  OptionSheet,
  SettingRow,
  SwitchRow,
} from '../../components/index.js';
import { useServices, useSnackbar } from '../../context/index.js';
import { useAiConsent } from '../../hooks/capture/useAiConsent.js';
import { usePreferences } from '../../hooks/profile/usePreferences.js';
import SettingsSection from './SettingsSection.js';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'Automatic', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
];

const PreferencesSection = () => {
  const { aiProviderName } = useServices().settings;
  const { showError } = useSnackbar();
  const { ensureConsent } = useAiConsent();
  const { appearance, hasAiConsent, setAppearance, setAiConsent } =
    usePreferences();
  const [isAppearanceOpen, setIsAppearanceOpen] = useState(false);

  const handleChangeConsent = isEnabled =>
    (isEnabled ? ensureConsent() : setAiConsent(false)).catch(showError);

  return (
    <SettingsSection title="This phone">
      <ListGroup>
        <SettingRow
          icon="contrast-outline"
          label="Appearance"
          value={
            APPEARANCE_OPTIONS.find(({ value }) => value === appearance).label
          }
          onPress={() => setIsAppearanceOpen(true)}
        />
        <SwitchRow
          icon="sparkles-outline"
          label="AI drafting"
          description={`Sends the jobs you describe to ${aiProviderName}`}
          value={hasAiConsent}
          onChange={handleChangeConsent}
        />
      </ListGroup>
      <OptionSheet
        visible={isAppearanceOpen}
        title="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={value => setAppearance(value).catch(showError)}
        onClose={() => setIsAppearanceOpen(false)}
      />
    </SettingsSection>
  );
};

export default PreferencesSection;
