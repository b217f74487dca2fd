import { StyleSheet, View } from 'react-native';
import { getRegionSuggestions } from '@chalkbill/core';
import { useWatch } from 'react-hook-form';
import { Avatar, Divider, Text } from '../../components/index.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useMedia } from '../../hooks/media/useMedia.js';
import { radii, spacing } from '../../theme/index.js';
import PaperPreview from './PaperPreview.js';

const SKELETON_WIDTHS = ['58%', '42%'];

const LetterheadPreview = ({ control }) => {
  const { name, logoId, phone, email, address } = useWatch({ control });
  const { uri } = useMedia(logoId);
  const { estimateTitle } = getRegionSuggestions(useFormatters().region);
  const businessName = name.trim() || 'Your name here';

  return (
    <PaperPreview>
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
      <Text variant="eyebrow" color="primaryText">
        {estimateTitle}
      </Text>
      {SKELETON_WIDTHS.map(width => (
        <View key={width} style={styles.skeletonRow}>
          <Divider style={[styles.skeleton, { width }]} />
          <Divider style={styles.skeleton} />
        </View>
      ))}
    </PaperPreview>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md },
  details: { flex: 1 },
  skeletonRow: { flexDirection: 'row', justifyContent: 'space-between' },
  skeleton: { width: 40, height: 8, borderRadius: radii.pill },
});

export default LetterheadPreview;
