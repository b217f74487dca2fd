import { Button } from '../../components/index.js';
import { useSnackbar } from '../../context/index.js';
import { useSessionActions } from '../../hooks/auth/useSessionActions.js';

/** The exit from screens that come before the tabs. */
const SignOutButton = () => {
  const { signOut } = useSessionActions();
  const { showError } = useSnackbar();

  return (
    <Button
      label="Sign out"
      variant="ghost"
      size="small"
      onPress={() => signOut().catch(showError)}
    />
  );
};

export default SignOutButton;
