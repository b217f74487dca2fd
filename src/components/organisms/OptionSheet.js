import { View } from 'react-native';
import OptionRow from '../molecules/OptionRow.js';
import Sheet from './Sheet.js';

const OptionSheet = ({
  title,
  options,
  value,
  onChange,
  onClose,
  ...sheetProps
}) => {
  const selectOption = option => {
    onClose();
    onChange(option.value);
  };

  return (
    <Sheet title={title} onClose={onClose} {...sheetProps}>
      <View role="radiogroup" aria-label={title}>
        {options.map(option => (
          <OptionRow
            key={String(option.value)}
            option={option}
            selected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </Sheet>
  );
};

export default OptionSheet;
