import { useSettings } from '../../stores/settings';
import ChipTabs from '../ChipTabs';
import SettingsSection from './SettingsSection';

const TITLES = { system: 'System', light: 'Light', dark: 'Dark' };
const ICONS = { system: 'contrast', light: 'sunny', dark: 'moon' };

const choose = (theme) => useSettings.setState({ theme });

export default function ThemeSettings() {
  const chosen = useSettings((settings) => settings.theme);
  return (
    <SettingsSection title="Theme">
      <ChipTabs label="Theme" options={TITLES} icons={ICONS} value={chosen} onChange={choose} />
    </SettingsSection>
  );
}
