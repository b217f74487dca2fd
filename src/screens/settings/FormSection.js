import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../components/index.js';
import { spacing } from '../../theme/index.js';

const FormSection = ({ title, children }) => (
  <View style={styles.section}>
    <SectionHeader title={title} />
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.xs },
});

export default FormSection;
