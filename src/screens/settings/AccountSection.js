import { useNavigation } from '@react-navigation/native';
import { ListGroup, SettingRow } from '../../components/index.js';
import { ROUTES } from '../../config/routes.js';
import { useLegalPages } from '../../hooks/common/useLegalPages.js';
import { useSignOut } from '../../hooks/auth/useSignOut.js';
import SettingsSection from './SettingsSection.js';

// A component of its own, because useSignOut re-renders at every queued change.
const SignOutRow = ({ email }) => {
  const { requestSignOut } = useSignOut();

  return (
    <SettingRow
      icon="log-out-outline"
      tone="neutral"
      label="Sign out"
      subtitle={email}
      onPress={requestSignOut}
    />
  );
};

const AccountSection = ({ email }) => {
  const { navigate } = useNavigation();
  const { openLegalPage } = useLegalPages();

  return (
    <SettingsSection title="Account">
      <ListGroup>
        <SettingRow
          role="link"
          icon="document-text-outline"
          tone="neutral"
          label="Terms of use"
          onPress={() => openLegalPage('terms')}
        />
        <SettingRow
          role="link"
          icon="shield-checkmark-outline"
          tone="neutral"
          label="Privacy policy"
          onPress={() => openLegalPage('privacy')}
        />
        <SignOutRow email={email} />
        <SettingRow
          icon="trash-outline"
          tone="danger"
          label="Delete account"
          onPress={() => navigate(ROUTES.DeleteAccount)}
        />
      </ListGroup>
    </SettingsSection>
  );
};

export default AccountSection;
