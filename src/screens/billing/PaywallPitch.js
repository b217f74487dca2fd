import { StyleSheet, View } from 'react-native';
import { FREE_LIMITS } from '@chalkbill/core';
import { IconDisc, Text } from '../../components/index.js';
import { spacing } from '../../theme/index.js';

const DEFAULT_PITCH = {
  icon: 'infinite',
  title: 'Bill every job with Pro',
  message: 'Pro is optional. The free plan keeps working.',
};

const PITCHES_BY_REASON = {
  generation: {
    icon: 'sparkles',
    title: `You've used your ${FREE_LIMITS.aiGenerations} free AI drafts`,
    message: 'Your job is kept. Manual drafts are free.',
  },
  export: {
    icon: 'paper-plane',
    title: `You've used your ${FREE_LIMITS.exports} free sends`,
    message: 'Exports count too. Your work is saved.',
  },
  template: {
    icon: 'color-palette',
    title: 'This template comes with Pro',
    message: 'The basic templates are always free.',
  },
  subscribed: {
    icon: 'checkmark',
    title: 'You have Pro',
    message: 'See or change your plan in Settings.',
  },
};

const PaywallPitch = ({ reason }) => {
  const { icon, title, message } = PITCHES_BY_REASON[reason] ?? DEFAULT_PITCH;

  return (
    <View style={styles.pitch}>
      <IconDisc icon={icon} size={56} variant="gradient" />
      <View style={styles.text}>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  pitch: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1, gap: 2 },
});

export default PaywallPitch;
