import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { listQuickAdds } from '@chalkbill/core';
import DraftLineChips from '../../components/organisms/editor/DraftLineChips.js';
import ToolButton from '../../components/organisms/editor/ToolButton.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { usePriceBook } from '../../hooks/prices/usePriceBook.js';
import { useProfile } from '../../hooks/profile/useProfile.js';
import { spacing } from '../../theme/index.js';

const LineTools = ({ currency, hasLines, onAddLines, onOpenSheet }) => {
  const { locale } = useFormatters();
  const { prices } = usePriceBook();
  const { trade } = useProfile();
  const quickAdds = useMemo(
    () => listQuickAdds(prices, { trade, currency }),
    [currency, prices, trade],
  );

  return (
    <View style={styles.tools}>
      <DraftLineChips
        label="Quick add"
        icon="add"
        draftLines={quickAdds}
        format={{ currency, locale }}
        onSelect={line => onAddLines([line])}
      />
      <View style={styles.buttons}>
        <ToolButton
          tinted
          icon="sparkles"
          label="Ask for a change"
          onPress={() => onOpenSheet('revision')}
        />
        <ToolButton
          tinted
          icon="flash-outline"
          label="Quick entry"
          onPress={() => onOpenSheet('quickEntry')}
        />
        <ToolButton
          tinted
          icon="trending-up"
          label="Markup"
          disabled={!hasLines}
          onPress={() => onOpenSheet('markup')}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  tools: { gap: spacing.sm, marginTop: -spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

export default memo(LineTools);
