import { TRADE_LABELS } from '@chalkbill/core';
import {
  Avatar,
  Banner,
  Deferred,
  ListGroup,
  ListRow,
  Screen,
  TopBar,
} from '../../components/index.js';
import { ROUTES } from '../../config/routes.js';
import { useMedia } from '../../hooks/media/useMedia.js';
import { useProfile } from '../../hooks/profile/useProfile.js';
import { useSession } from '../../hooks/auth/useSession.js';
import SubscriptionSection from '../billing/SubscriptionSection.js';
import AccountSection from './AccountSection.js';
import DataSection from './DataSection.js';
import DocumentSettingsSection from './DocumentSettingsSection.js';
import PreferencesSection from './PreferencesSection.js';

const SettingsScreen = ({ navigation }) => {
  const profile = useProfile();
  const { user } = useSession();
  const { uri: logoUri } = useMedia(profile.logoId);

  return (
    <Screen header={<TopBar large title="Settings" />}>
      <ListGroup>
        <ListRow
          leading={<Avatar name={profile.name} uri={logoUri} size={56} />}
          title={profile.name}
          subtitle={`Business profile · ${TRADE_LABELS[profile.trade]}`}
          onPress={() => navigation.navigate(ROUTES.BusinessSettings)}
        />
      </ListGroup>
      {!user.emailVerified && (
        <Banner
          icon="mail-unread-outline"
          message="Confirm your email address, so that you can always get back into your account."
          actionLabel="Confirm email"
          onAction={() => navigation.navigate(ROUTES.ConfirmEmail)}
        />
      )}
      <DocumentSettingsSection profile={profile} />
      <Deferred>
        <SubscriptionSection />
        <DataSection />
        <PreferencesSection />
        <AccountSection email={user.email} />
      </Deferred>
    </Screen>
  );
};

export default SettingsScreen;
