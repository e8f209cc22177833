import ProfileForm from '../components/account/ProfileForm';
import Header from '../components/Header';
import Screen from '../components/Screen';
import ScrollBody from '../components/ScrollBody';
import { useFormExit } from '../hooks/useFormExit';
import { useProfileForm } from '../hooks/useProfileForm';

export default function EditProfileScreen() {
  const form = useProfileForm();
  useFormExit({ edited: form.edited, done: form.saved });

  return (
    <Screen sky>
      <Header back title="Edit profile" />
      <ScrollBody>
        <ProfileForm form={form} action="Save" />
      </ScrollBody>
    </Screen>
  );
}
