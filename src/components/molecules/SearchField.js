import { startTransition, useOptimistic } from 'react';
import IconButton from '../atoms/IconButton.js';
import TextField from './TextField.js';

/** Shows a keystroke at once, and calls `onChangeText` in a transition, so results never delay typing. */
const SearchField = ({
  label = 'Search',
  placeholder = label,
  value,
  onChangeText,
  ...textFieldProps
}) => {
  const [text, setText] = useOptimistic(value);

  const handleChangeText = nextText =>
    startTransition(() => {
      setText(nextText);
      onChangeText(nextText);
    });

  return (
    <TextField
      role="searchbox"
      label={label}
      hideLabel
      icon="search-outline"
      placeholder={placeholder}
      value={text}
      onChangeText={handleChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        text !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            variant="plain"
            onPress={() => handleChangeText('')}
          />
        )
      }
      {...textFieldProps}
    />
  );
};

export default SearchField;
