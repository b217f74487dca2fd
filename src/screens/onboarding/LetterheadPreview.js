import { View } from 'react-native';
import { getRegionSuggestions } from '@chalkbill/core';
import { useWatch } from 'react-hook-form';
import { Avatar, Card, Divider, Text } from '../../components/index.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useMedia } from '../../hooks/useMedia.js';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';

const SKELETON_WIDTHS = ['58%', '42%', '50%'];

/** A sketch of a document header that follows the form. It repeats the fields, so screen readers skip it. */
const LetterheadPreview = ({ control }) => {
  const styles = useStyles();
  const { name, logoId, phone, email, address } = useWatch({ control });
  const { uri } = useMedia(logoId);
  const { estimateTitle } = getRegionSuggestions(useFormatters().region);
  const businessName = name.trim() || 'Your name here';

  return (
    <View aria-hidden style={styles.frame}>
      <Card style={styles.page}>
        <Text variant="eyebrow" color="primaryText">
          {estimateTitle}
        </Text>
        <View style={styles.header}>
          <Avatar name={businessName} uri={uri} />
          <View style={styles.details}>
            <Text variant="subheading">{businessName}</Text>
            <Text variant="caption" color="textSecondary">
              {[address, phone, email].filter(Boolean).join('\n')}
            </Text>
          </View>
        </View>
        <Divider />
        {SKELETON_WIDTHS.map(width => (
          <View key={width} style={styles.skeletonRow}>
            <View style={[styles.skeleton, { width }]} />
            <View style={styles.skeleton} />
          </View>
        ))}
      </Card>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, tones }) => ({
  frame: {
    overflow: 'hidden',
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.hero,
    backgroundColor: tones.primary.tint,
  },
  page: {
    gap: spacing.md,
    paddingBottom: spacing.xxxl,
    marginBottom: -spacing.lg,
  },
  header: { flexDirection: 'row', gap: spacing.md },
  details: { flex: 1 },
  skeletonRow: { flexDirection: 'row', justifyContent: 'space-between' },
  skeleton: {
    width: 40,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
}));

export default LetterheadPreview;
