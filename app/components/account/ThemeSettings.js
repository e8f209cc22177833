import { View } from 'react-native';
import { makeStyles } from '../../hooks/useTheme';
import { useSettings } from '../../stores/settings';
import Chip from '../Chip';
import SettingsSection from './SettingsSection';

const CHOICES = [
  { theme: 'system', title: 'System', icon: 'contrast' },
  { theme: 'light', title: 'Light', icon: 'sunny' },
  { theme: 'dark', title: 'Dark', icon: 'moon' },
];

export default function ThemeSettings() {
  const styles = useStyles();
  const chosen = useSettings((settings) => settings.theme);
  return (
    <SettingsSection title="Theme">
      <View role="radiogroup" aria-label="Theme" style={styles.pills}>
        {CHOICES.map(({ theme, ...chip }) => (
          <Chip
            key={theme}
            selected={theme === chosen}
            onPress={() => useSettings.setState({ theme })}
            style={styles.pill}
            {...chip}
          />
        ))}
      </View>
    </SettingsSection>
  );
}

const useStyles = makeStyles(({ space }) => ({
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  pill: { flexGrow: 1 },
}));
