import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import Spinner from '../atoms/Spinner.js';
import Text from '../atoms/Text.js';

const LoadingState = ({ label = 'Loading' }) => (
  <View style={styles.container}>
    <Spinner label={label} size="large" />
    <Text color="textSecondary" align="center">
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
});

export default LoadingState;
