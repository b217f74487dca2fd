import IconButton from '../atoms/IconButton.js';
import TextField from './TextField.js';

const SearchField = ({
  label = 'Search',
  placeholder = label,
  value,
  onChangeText,
  ...textFieldProps
}) => (
  <TextField
    role="searchbox"
    label={label}
    hideLabel
    icon="search-outline"
    placeholder={placeholder}
    value={value}
    onChangeText={onChangeText}
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="search"
    trailing={
      value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          onPress={() => onChangeText('')}
        />
      )
    }
    {...textFieldProps}
  />
);

export default SearchField;
