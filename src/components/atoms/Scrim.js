import { Pressable, StyleSheet } from 'react-native';
import { createThemedStyles } from '../../theme/index.js';
import Fade from './Fade.js';

/** Hidden from screen readers, because every overlay has a button to close it. */
const Scrim = ({ visible, onPress }) => {
  const styles = useStyles();

  return (
    <Fade visible={visible} style={StyleSheet.absoluteFill}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onPress}
        style={styles.scrim}
      />
    </Fade>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));

export default Scrim;
