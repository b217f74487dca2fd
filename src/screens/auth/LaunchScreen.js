import { StyleSheet, View } from 'react-native';
import { Logo, Screen } from '../../components/index.js';

const LaunchScreen = () => (
  <Screen scroll={false} style={styles.content}>
    <View
      accessible
      role="heading"
      aria-level={1}
      aria-label="Opening Chalkbill"
    >
      <Logo size={96} />
    </View>
  </Screen>
);

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});

export default LaunchScreen;
