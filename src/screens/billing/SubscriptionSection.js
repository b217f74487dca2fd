import { StyleSheet, View } from 'react-native';
import { FREE_LIMITS } from '@chalkbill/core';
import {
  Banner,
  Button,
  IconDisc,
  ListGroup,
  ListRow,
  SectionHeader,
  SettingRow,
  Spinner,
} from '../../components/index.js';
import AllowanceMeter from '../../components/organisms/billing/AllowanceMeter.js';
import { useIsOnline } from '../../hooks/common/useIsOnline.js';
import { usePaidGate } from '../../hooks/billing/usePaidGate.js';
import { useStoreRequest } from '../../hooks/billing/useStoreRequest.js';
import { useSubscription } from '../../hooks/billing/useSubscription.js';
import { spacing } from '../../theme/index.js';

const PlanSummary = ({ subscription }) => {
  const { openPaywall } = usePaidGate();

  return (
    <View>
      <ListRow
        title={subscription.planName}
        subtitle={subscription.statusText}
        leading={
          <IconDisc
            icon={subscription.isPro ? 'infinite' : 'leaf-outline'}
            variant={subscription.isPro ? 'gradient' : 'tint'}
            shape="square"
            size={34}
          />
        }
      />
      {!subscription.isPro && (
        <View style={styles.allowance}>
          <AllowanceMeter
            label="AI drafts"
            remainingCount={subscription.remainingGenerations}
            limit={FREE_LIMITS.aiGenerations}
          />
          <AllowanceMeter
            label="Sends and exports"
            remainingCount={subscription.remainingExports}
            limit={FREE_LIMITS.exports}
          />
          <Button
            label="See Pro plans"
            variant="tinted"
            size="small"
            onPress={() => openPaywall()}
          />
        </View>
      )}
    </View>
  );
};

const SubscriptionSection = () => {
  const subscription = useSubscription();
  const { restore, isRestoring, notice } = useStoreRequest();
  const isOnline = useIsOnline();

  return (
    <View style={styles.section}>
      <SectionHeader title="Subscription" variant="eyebrow" />
      <ListGroup>
        <PlanSummary subscription={subscription} />
        {subscription.hasSubscribed && (
          <SettingRow
            icon="card-outline"
            label="Manage subscription"
            onPress={subscription.manageSubscription}
          />
        )}
        <SettingRow
          icon="refresh-outline"
          label="Restore purchases"
          value={isOnline ? null : 'Offline'}
          showChevron={false}
          disabled={isRestoring || !isOnline}
          onPress={restore}
          {...(isRestoring && { trailing: <Spinner label="Restoring" /> })}
        />
      </ListGroup>
      {notice && <Banner {...notice} />}
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  allowance: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});

export default SubscriptionSection;
