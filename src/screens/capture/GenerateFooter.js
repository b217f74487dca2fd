import { FREE_LIMITS } from '@chalkbill/core';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, Text } from '../../components/index.js';
import { getErrorMessage } from '../../config/errorMessages.js';
import { useAllowance } from '../../hooks/billing/useAllowance.js';
import { useIsOnline } from '../../hooks/common/useIsOnline.js';
import { spacing } from '../../theme/index.js';

const describeFailure = error =>
  error.code === 'inaudible'
    ? `${error.message} Try again, or delete the voice note and type instead.`
    : getErrorMessage(error);

const GenerationStatus = ({ isOnline, error, onDismissError }) => {
  const { isPro, remainingGenerations } = useAllowance();

  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        title="Offline"
        message="This job is kept, to generate later."
      />
    );
  }
  if (error) {
    return (
      <Banner
        tone="danger"
        message={describeFailure(error)}
        onDismiss={onDismissError}
      />
    );
  }
  return (
    !isPro && (
      <Text variant="caption" color="textSecondary" align="center">
        {`${remainingGenerations} of ${FREE_LIMITS.aiGenerations} free AI drafts left`}
      </Text>
    )
  );
};

const GenerateFooter = ({
  error,
  disabled,
  onDismissError,
  onGenerate,
  onStartBlank,
}) => {
  const isOnline = useIsOnline();

  return (
    <>
      <GenerationStatus
        isOnline={isOnline}
        error={error}
        onDismissError={onDismissError}
      />
      <View style={styles.actions}>
        <Button
          label="Start blank"
          variant="secondary"
          disabled={disabled}
          onPress={onStartBlank}
          style={styles.startBlank}
        />
        <Button
          label="Generate"
          icon="sparkles"
          disabled={disabled || !isOnline}
          onPress={onGenerate}
          style={styles.generate}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  startBlank: { flexGrow: 1 },
  generate: { flexGrow: 6 },
});

export default GenerateFooter;
