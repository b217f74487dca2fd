import { PAYMENT_METHODS, PAYMENT_METHOD_LABELS } from '@chalkbill/core';
import { View } from 'react-native';
import Chip from '../../atoms/Chip.js';
import Text from '../../atoms/Text.js';
import ChipRow from '../../molecules/ChipRow.js';

const PaymentMethodPicker = ({ value, onChange }) => (
  <View>
    <Text variant="eyebrow" color="textSecondary">
      Method
    </Text>
    <ChipRow label="Method">
      {PAYMENT_METHODS.map(method => (
        <Chip
          key={method}
          role="radio"
          label={PAYMENT_METHOD_LABELS[method]}
          selected={method === value}
          onPress={() => onChange(method)}
        />
      ))}
    </ChipRow>
  </View>
);

export default PaymentMethodPicker;
