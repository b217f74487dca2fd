import { LIMITS } from '@chalkbill/core';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Card,
  Chip,
  ChipRow,
  FormTextField,
  IconButton,
  Text,
} from '../../components/index.js';
import FieldRow from '../../components/organisms/editor/FieldRow.js';
import { spacing } from '../../theme/index.js';

const BusinessIdRow = ({ control, index, onRemove }) => (
  <Card label={`Business number ${index + 1}`} style={styles.row}>
    <FieldRow minWidths={[120, 230]}>
      <FormTextField
        control={control}
        name={`businessIds.${index}.label`}
        label="Label"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name={`businessIds.${index}.value`}
        label="Number"
        autoCapitalize="characters"
        autoCorrect={false}
        trailing={
          <IconButton
            icon="trash-outline"
            label={`Remove business number ${index + 1}`}
            variant="plain"
            onPress={onRemove}
          />
        }
      />
    </FieldRow>
  </Card>
);

const BusinessIdFields = ({ control, suggestedLabels }) => {
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'businessIds',
  });
  const businessIds = useWatch({ control, name: 'businessIds' });
  const unusedLabels = suggestedLabels.filter(label =>
    businessIds.every(businessId => businessId.label !== label),
  );

  const handleAdd = label =>
    append(
      { label, value: '' },
      {
        focusName: `businessIds.${fields.length}.${label ? 'value' : 'label'}`,
      },
    );

  return (
    <>
      {fields.map(({ id }, index) => (
        <BusinessIdRow
          key={id}
          control={control}
          index={index}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < LIMITS.businessIdCount ? (
        <ChipRow wrap label="Add a business number">
          {unusedLabels.map(label => (
            <Chip
              key={label}
              icon="add"
              label={label}
              onPress={() => handleAdd(label)}
            />
          ))}
          <Chip icon="add" label="Other" onPress={() => handleAdd('')} />
        </ChipRow>
      ) : (
        <Text variant="caption" color="textSecondary">
          {`A document has room for ${LIMITS.businessIdCount} business numbers.`}
        </Text>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { padding: spacing.md },
});

export default BusinessIdFields;
