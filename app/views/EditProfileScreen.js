import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import ProfileForm from '../components/account/ProfileForm';
import Header from '../components/Header';
import Screen from '../components/Screen';
import ScrollBody from '../components/ScrollBody';
import { useProfileForm } from '../hooks/useProfileForm';
import { confirm } from '../stores/dialogs';

const DISCARD = {
  title: 'Discard your changes?',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

export default function EditProfileScreen({ navigation }) {
  const form = useProfileForm();
  usePreventRemove(form.edited && !form.saved, async ({ data }) => {
    if (await confirm(DISCARD)) navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (form.saved) navigation.goBack();
  }, [form.saved, navigation]);

  return (
    <Screen sky>
      <Header back title="Edit profile" />
      <ScrollBody>
        <ProfileForm form={form} action="Save" />
      </ScrollBody>
    </Screen>
  );
}
