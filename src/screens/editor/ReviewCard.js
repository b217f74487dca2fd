import { StyleSheet, View } from 'react-native';
import { Card, SectionHeader, Text } from '../../components/index.js';
import DraftLineChips from '../../components/organisms/editor/DraftLineChips.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { spacing } from '../../theme/index.js';

/** What the generated draft assumed, and the extras that it may have missed. */
const ReviewCard = ({ review, currency, onAddLines, onChange }) => {
  const { assumptions } = review;
  // The extras are priced in the currency in which the draft was generated.
  const extras = review.currency === currency ? review.extras : [];
  const { locale } = useFormatters();

  if (assumptions.length === 0 && extras.length === 0) {
    return null;
  }

  const handleSelectExtra = selected => {
    if (onAddLines([selected])) {
      onChange({ extras: extras.filter(extra => extra !== selected) });
    }
  };

  return (
    <Card style={styles.card}>
      {assumptions.length > 0 && (
        <View style={styles.group}>
          <SectionHeader title="This draft assumes" variant="eyebrow" />
          {assumptions.map((assumption, index) => (
            <View key={index} style={styles.assumption}>
              <Text aria-hidden color="primaryText">
                •
              </Text>
              <Text style={styles.assumptionText}>{assumption}</Text>
            </View>
          ))}
        </View>
      )}
      {extras.length > 0 && (
        <View style={styles.group}>
          <SectionHeader title="Often forgotten" variant="eyebrow" />
          <DraftLineChips
            wrap
            label="Often forgotten"
            icon="add"
            draftLines={extras}
            format={{ currency, locale }}
            onSelect={handleSelectExtra}
          />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  assumption: { flexDirection: 'row', gap: spacing.sm },
  assumptionText: { flex: 1 },
  group: { gap: spacing.xs },
});

export default ReviewCard;
