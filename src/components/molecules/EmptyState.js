import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import Button from '../atoms/Button.js';
import IconDisc from '../atoms/IconDisc.js';
import Text from '../atoms/Text.js';

const EmptyState = ({
  icon,
  tone,
  title,
  message,
  actionLabel,
  onAction,
  style,
}) => (
  <View style={[styles.container, style]}>
    <IconDisc icon={icon} tone={tone} size={64} style={styles.icon} />
    <Text role="heading" variant="heading" align="center">
      {title}
    </Text>
    {Boolean(message) && (
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
    )}
    {Boolean(actionLabel) && (
      <Button label={actionLabel} onPress={onAction} style={styles.action} />
    )}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  icon: { marginBottom: spacing.sm },
  message: { maxWidth: 320 },
  action: { minWidth: 160, marginTop: spacing.md },
});

export default EmptyState;
