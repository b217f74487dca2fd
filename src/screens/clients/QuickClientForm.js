import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet } from 'react-native';
import { Button, FormTextField } from '../../components/index.js';
import { useQuickClientForm } from '../../hooks/clients/useQuickClientForm.js';
import { spacing } from '../../theme/index.js';

const QuickClientForm = ({ name, onCreated, onBack }) => {
  const { control, isSaving, submitClient } = useQuickClientForm({
    name,
    onCreated,
  });
  // Autofill would offer the owner's own details.
  const fieldProps = { control, autoComplete: 'off' };

  return (
    <>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.form}
      >
        <FormTextField
          {...fieldProps}
          name="name"
          label="Name"
          icon="person-outline"
          autoCapitalize="words"
        />
        <FormTextField
          {...fieldProps}
          name="email"
          label="Email"
          icon="mail-outline"
          placeholder="Optional"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormTextField
          {...fieldProps}
          name="phone"
          label="Phone"
          icon="call-outline"
          placeholder="Optional"
          inputMode="tel"
        />
        <FormTextField
          {...fieldProps}
          name="address"
          label="Address"
          placeholder="Optional"
          multiline
          autoCapitalize="words"
        />
        {onBack && (
          <Button label="Back to clients" variant="ghost" onPress={onBack} />
        )}
      </BottomSheetScrollView>
      <Button
        label="Add client"
        loading={isSaving}
        onPress={submitClient}
        style={styles.submit}
      />
    </>
  );
};

const styles = StyleSheet.create({
  form: { gap: spacing.lg, padding: spacing.gutter },
  submit: { marginHorizontal: spacing.gutter, marginVertical: spacing.md },
});

export default QuickClientForm;
