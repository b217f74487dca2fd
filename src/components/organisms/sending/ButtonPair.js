import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/index.js';

/** Two buttons side by side, the primary one wider. They stack when they do not fit. */
const ButtonPair = ({ secondary, primary }) => (
  <View style={styles.pair}>
    {secondary && <View style={styles.secondary}>{secondary}</View>}
    <View style={styles.primary}>{primary}</View>
  </View>
);

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  secondary: { flexGrow: 1, flexShrink: 1 },
  primary: { flexGrow: 4, flexShrink: 1 },
});

export default ButtonPair;
