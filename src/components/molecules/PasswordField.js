import { useState } from 'react';
import IconButton from '../atoms/IconButton.js';
import FormTextField from './FormTextField.js';

/** A FormTextField with a button that shows or hides the password. */
const PasswordField = textFieldProps => {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormTextField
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          variant="plain"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...textFieldProps}
    />
  );
};

export default PasswordField;
