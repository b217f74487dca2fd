import { StyleSheet } from 'react-native';
import { Logo, Screen } from '../../components/index.js';

const LaunchScreen = () => (
  <Screen scroll={false} style={styles.content}>
    <Logo size={96} />
  </Screen>
);

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});

export default LaunchScreen;
