import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../components/index.js';
import { spacing } from '../../theme/index.js';

const SettingsSection = ({ title, children }) => (
  <View style={styles.section}>
    <SectionHeader title={title} variant="eyebrow" />
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});

export default SettingsSection;
