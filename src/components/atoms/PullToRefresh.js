import { RefreshControl } from 'react-native';
import { useTheme } from '../../theme/index.js';

// Android passes the scroll view and its style in as props, so all are forwarded.
const PullToRefresh = refreshControlProps => {
  const { colors } = useTheme();

  return (
    <RefreshControl
      tintColor={colors.primaryText}
      colors={[colors.primaryText]}
      progressBackgroundColor={colors.raised}
      {...refreshControlProps}
    />
  );
};

export default PullToRefresh;
