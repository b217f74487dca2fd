import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/index.js';
import FieldRow from '../../components/organisms/editor/FieldRow.js';
import TotalsSummary from '../../components/organisms/editor/TotalsSummary.js';
import { validateFilledField } from '../../hooks/editor/useEditorForm.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { spacing } from '../../theme/index.js';
import AdjustmentField from './AdjustmentField.js';
import { useLiveTotals } from './LiveTotalsProvider.js';
import NumberField from './NumberField.js';

const LiveTotalsSummary = ({ paid }) => {
  const totals = useLiveTotals();
  const { locale } = useFormatters();

  return <TotalsSummary totals={totals} paid={paid} locale={locale} />;
};

const TotalsSection = ({ form, paid }) => (
  <Card style={styles.card}>
    <FieldRow minWidths={[96, 148]}>
      <NumberField
        control={form.control}
        name="taxRatePct"
        label="Tax rate"
        placeholder="0"
        suffix="%"
        onBlur={() => validateFilledField(form, 'taxRatePct')}
        inputStyle={styles.rateInput}
      />
      <AdjustmentField
        control={form.control}
        name="discount"
        typeName="discountType"
        label="Discount"
        onBlur={() => validateFilledField(form, 'discount')}
      />
    </FieldRow>
    <LiveTotalsSummary paid={paid} />
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  rateInput: { paddingEnd: 0 },
});

export default memo(TotalsSection);
