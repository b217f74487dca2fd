import { StyleSheet } from 'react-native';
import { FREE_LIMITS, templates } from '@chalkbill/core';
import { Card, ListRow } from '../../components/index.js';
import { spacing } from '../../theme/index.js';

const BASIC_TEMPLATE_COUNT = templates.filter(({ premium }) => !premium).length;

const listBenefits = ({ remainingGenerations, remainingExports }) => [
  {
    icon: 'sparkles-outline',
    title: 'Unlimited AI drafts',
    freeTier: `${remainingGenerations} of ${FREE_LIMITS.aiGenerations} left`,
  },
  {
    icon: 'paper-plane-outline',
    title: 'Unlimited sends and exports',
    freeTier: `${remainingExports} of ${FREE_LIMITS.exports} left`,
  },
  {
    icon: 'color-palette-outline',
    title: `All ${templates.length} templates`,
    freeTier: `${BASIC_TEMPLATE_COUNT} basic templates`,
  },
];

const ProBenefits = ({ allowance }) => (
  <Card padded={false} style={styles.card}>
    {listBenefits(allowance).map(({ icon, title, freeTier }) => (
      <ListRow
        key={title}
        icon={icon}
        title={title}
        subtitle={allowance.isPro ? null : `Free plan: ${freeTier}`}
        style={styles.row}
      />
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});

export default ProBenefits;
