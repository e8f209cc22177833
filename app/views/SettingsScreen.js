import AccountSettings from '../components/account/AccountSettings';
import BlockedUsers from '../components/account/BlockedUsers';
import Credits from '../components/account/Credits';
import NotificationSettings from '../components/account/NotificationSettings';
import ProfileSettings from '../components/account/ProfileSettings';
import ThemeSettings from '../components/account/ThemeSettings';
import Header from '../components/Header';
import Screen from '../components/Screen';
import ScrollBody from '../components/ScrollBody';

export default function SettingsScreen() {
  return (
    <Screen sky>
      <Header back title="Settings" />
      <ScrollBody>
        <ProfileSettings />
        <ThemeSettings />
        <NotificationSettings />
        <BlockedUsers />
        <AccountSettings />
        <Credits />
      </ScrollBody>
    </Screen>
  );
}
