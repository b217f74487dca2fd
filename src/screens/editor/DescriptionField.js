import { useState } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { FormTextField } from '../../components/index.js';
import DraftLineChips from '../../components/organisms/editor/DraftLineChips.js';
import { useCompletions } from '../../hooks/editor/useCompletions.js';
import { spacing } from '../../theme/index.js';

/** Offers completions from the first keystroke until one is chosen. */
const DescriptionField = ({
  format,
  onChangeText,
  onComplete,
  ...fieldProps
}) => {
  const [typedText, setTypedText] = useState('');
  const completions = useCompletions(typedText, format.currency);

  const handleChangeText = text => {
    onChangeText(text);
    setTypedText(text);
  };

  const handleSelect = useLatestCallback(draftLine => {
    setTypedText('');
    onComplete(draftLine);
  });

  return (
    <>
      <FormTextField
        label="Description"
        placeholder="What is it?"
        multiline
        onChangeText={handleChangeText}
        inputStyle={styles.input}
        {...fieldProps}
      />
      {completions.length > 0 && (
        <DraftLineChips
          label="Matching items"
          draftLines={completions}
          icon="return-down-forward"
          format={format}
          onSelect={handleSelect}
          style={styles.completions}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  input: { minHeight: 0 },
  completions: { marginVertical: -spacing.xs },
});

export default DescriptionField;
