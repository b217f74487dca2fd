import { View } from 'react-native';
import Text from '../../atoms/Text.js';

/** A label above a formatted amount, which shrinks instead of wrapping. */
const Figure = ({
  label,
  amount,
  labelVariant = 'tag',
  amountVariant = 'subheading',
  labelColor = 'textSecondary',
  amountColor = 'text',
  style,
}) => (
  <View
    accessible
    role="group"
    aria-label={label}
    accessibilityValue={{ text: amount }}
    style={style}
  >
    <Text variant={labelVariant} color={labelColor}>
      {label}
    </Text>
    <Text
      variant={amountVariant}
      color={amountColor}
      tabular
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {amount}
    </Text>
  </View>
);

export default Figure;
