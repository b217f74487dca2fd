import { getCurrencySymbol } from '@chalkbill/core';
import { useController, useWatch } from 'react-hook-form';
import { Icon, Text, Touchable } from '../../components/index.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';
import NumberField from './NumberField.js';

/** A discount or deposit, with a button that switches between an amount and a percentage. */
const AdjustmentField = ({ control, name, typeName, ...fieldProps }) => {
  const styles = useStyles();
  const { locale } = useFormatters();
  const currency = useWatch({ control, name: 'currency' });
  const { field: typeField } = useController({ control, name: typeName });
  const isPercent = typeField.value === 'percent';
  const symbol = isPercent ? '%' : getCurrencySymbol(currency, { locale });
  const otherTypeLabel = isPercent ? 'an amount' : 'a percentage';

  return (
    <NumberField
      control={control}
      name={name}
      placeholder="None"
      inputStyle={styles.input}
      trailing={
        <Touchable
          label={`${symbol}, make the ${name} ${otherTypeLabel}`}
          onPress={() => typeField.onChange(isPercent ? 'amount' : 'percent')}
          style={styles.toggle}
        >
          <Text variant="bodyStrong" color="primaryText">
            {symbol}
          </Text>
          <Icon name="swap-vertical" size={14} color="primaryText" />
        </Touchable>
      }
      {...fieldProps}
    />
  );
};

const useStyles = createThemedStyles(({ tones }) => ({
  input: { paddingEnd: spacing.xs },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginEnd: 3,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.small + 1,
    backgroundColor: tones.primary.tint,
  },
}));

export default AdjustmentField;
