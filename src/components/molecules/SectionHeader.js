import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import Button from '../atoms/Button.js';
import Text from '../atoms/Text.js';

const SectionHeader = ({
  title,
  variant = 'heading',
  actionLabel,
  onAction,
  style,
}) => (
  <View style={[styles.header, style]}>
    <Text
      role="heading"
      aria-level={2}
      variant={variant}
      color={variant === 'eyebrow' ? 'textSecondary' : 'text'}
      style={styles.title}
    >
      {title}
    </Text>
    {Boolean(actionLabel) && (
      <Button
        label={actionLabel}
        variant="ghost"
        size="small"
        onPress={onAction}
        style={styles.action}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  // The target keeps its size without making the header taller or indented.
  action: { maxWidth: '55%', marginVertical: -10, marginEnd: -spacing.md },
});

export default memo(SectionHeader);
