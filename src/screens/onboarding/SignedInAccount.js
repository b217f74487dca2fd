import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/index.js';
import { useSession } from '../../hooks/auth/useSession.js';
import { spacing } from '../../theme/index.js';
import SignOutButton from '../auth/SignOutButton.js';

/** A mistyped address creates a new account, so the address is shown with an exit. */
const SignedInAccount = () => {
  const { user } = useSession();

  return (
    <View style={styles.row}>
      <Text variant="caption" color="textSecondary" style={styles.address}>
        {`Signed in as ${user.email}`}
      </Text>
      <SignOutButton />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginEnd: -spacing.md },
  address: { flex: 1, minWidth: 0 },
});

export default SignedInAccount;
