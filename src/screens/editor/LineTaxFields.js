import { StyleSheet, View } from 'react-native';
import { useController } from 'react-hook-form';
import { SwitchRow } from '../../components/index.js';
import NumberField from './NumberField.js';

const UNTAXED_RATE_TEXT = '0';

const LineTaxFields = ({ control, name }) => {
  const { field } = useController({ control, name });

  return (
    <View>
      <NumberField
        control={control}
        name={name}
        label="Rate for this item"
        hint="Leave this empty to use the same rate as the rest."
        suffix="%"
      />
      <SwitchRow
        label="No tax on this item"
        value={field.value === UNTAXED_RATE_TEXT}
        onChange={isUntaxed =>
          field.onChange(isUntaxed ? UNTAXED_RATE_TEXT : '')
        }
        style={styles.switch}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  switch: { paddingHorizontal: 0 },
});

export default LineTaxFields;
