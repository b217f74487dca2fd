import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../theme/index.js';

const Spinner = ({
  label = 'Loading',
  color = 'primaryText',
  ...indicatorProps
}) => {
  const { colors } = useTheme();

  return (
    <ActivityIndicator
      aria-label={label}
      color={colors[color]}
      {...indicatorProps}
    />
  );
};

export default Spinner;
