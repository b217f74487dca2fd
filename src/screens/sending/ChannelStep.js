import { listSendProblems } from '@chalkbill/core';
import { View } from 'react-native';
import {
  Banner,
  ListRow,
  Spinner,
  StatusPill,
  Text,
} from '../../components/index.js';
import { getErrorMessage } from '../../config/errorMessages.js';
import { useAllowance } from '../../hooks/billing/useAllowance.js';
import { useIsOnline } from '../../hooks/common/useIsOnline.js';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';
import { describeRemainingExports } from './describeRemainingExports.js';
import PdfFormatField from './PdfFormatField.js';

const ChannelStep = ({ document, flow, isSharing, onEmail }) => {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const allowanceText = describeRemainingExports(useAllowance());
  const [problem] = listSendProblems(document);
  const isDisabled = Boolean(problem) || isSharing;
  const recipientText = flow.recipientAddress || 'Type the address next';

  return (
    <>
      {problem && <Banner tone="warning" message={problem.message} />}
      <PdfFormatField control={flow.emailForm.form.control} />
      <View style={styles.channels}>
        <ListRow
          icon="mail-outline"
          title="Email"
          subtitle={isOnline ? recipientText : 'Needs a connection'}
          trailing={
            !isOnline && (
              <StatusPill label="Offline" tone="warning" style={styles.pill} />
            )
          }
          disabled={isDisabled || !isOnline}
          onPress={onEmail}
          style={[styles.channel, !isOnline && styles.offlineChannel]}
          tone={isOnline ? 'primary' : 'neutral'}
        />
        <ListRow
          icon="share-outline"
          title="Share PDF"
          subtitle="By text message or any other app"
          trailing={isSharing && <Spinner label="Making the PDF" />}
          disabled={isDisabled}
          onPress={flow.sharePdf}
          style={styles.channel}
        />
      </View>
      {flow.error && (
        <Banner tone="danger" message={getErrorMessage(flow.error)} />
      )}
      {allowanceText && (
        <Text variant="caption" color="textSecondary" align="center">
          {allowanceText}
        </Text>
      )}
    </>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  channels: { gap: spacing.sm },
  channel: {
    minHeight: 72,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
  },
  // Not dimmed, so that the reason stays readable.
  offlineChannel: { opacity: 1 },
  pill: { alignSelf: 'center' },
}));

export default ChannelStep;
