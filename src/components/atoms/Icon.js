import { memo } from 'react';
import Ionicons from '@react-native-vector-icons/ionicons/static';
import { useTheme } from '../../theme/index.js';

/** Decorative: the control that contains an icon carries the label. */
const Icon = ({ name, size = 20, color = 'text', style }) => {
  const { colors } = useTheme();

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
};

export default memo(Icon);
