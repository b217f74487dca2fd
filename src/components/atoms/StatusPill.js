import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getStatusTone } from '../../config/statusTones.js';
import { radii, spacing, useTheme } from '../../theme/index.js';
import Icon from './Icon.js';
import Text from './Text.js';

const StatusPill = ({ label, tone = getStatusTone(label), icon, style }) => {
  const { color, tint } = useTheme().tones[tone];

  return (
    <View style={[styles.pill, { backgroundColor: tint }, style]}>
      {icon && <Icon name={icon} size={12} style={{ color }} />}
      <Text variant="tag" style={[styles.label, { color }]}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});

export default memo(StatusPill);
