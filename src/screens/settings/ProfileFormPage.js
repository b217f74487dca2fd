import { useNavigation } from '@react-navigation/native';
import { Button, Screen, Text, TopBar } from '../../components/index.js';

/** The frame of a Settings page. `form` comes from useProfileForm. */
const ProfileFormPage = ({ title, intro, form, children }) => {
  const navigation = useNavigation();

  return (
    <Screen
      header={<TopBar title={title} onBack={navigation.goBack} />}
      footer={
        <Button
          label="Save"
          loading={form.isSaving}
          onPress={form.submitForm}
        />
      }
    >
      <Text color="textSecondary">{intro}</Text>
      {children}
    </Screen>
  );
};

export default ProfileFormPage;
