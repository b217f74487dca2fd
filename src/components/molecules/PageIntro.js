import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import IconDisc from '../atoms/IconDisc.js';
import Text from '../atoms/Text.js';

/** The headline of a single-task page. `children` is its explanation. */
const PageIntro = ({ icon, title, children }) => (
  <View style={styles.intro}>
    {icon && (
      <IconDisc icon={icon} variant="gradient" size={56} style={styles.icon} />
    )}
    <Text role="heading" variant="headline">
      {title}
    </Text>
    <Text color="textSecondary">{children}</Text>
  </View>
);

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, marginBottom: spacing.xs },
  icon: { marginVertical: spacing.sm },
});

export default PageIntro;
