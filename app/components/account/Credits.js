import { View } from 'react-native';
import Link from '../Link';
import Text from '../Text';
import LegalLinks from './LegalLinks';
import SettingsSection from './SettingsSection';

const SOURCES = [
  {
    title: '© OpenStreetMap contributors',
    url: 'https://www.openstreetmap.org/copyright',
    use: 'Places, streets and area names, under the Open Database Licence.',
  },
  { title: 'GeoNames', url: 'https://www.geonames.org', use: 'City names, under CC BY 4.0.' },
  {
    title: 'IP Geolocation by DB-IP',
    url: 'https://db-ip.com',
    use: 'Your city when location is off, under CC BY 4.0.',
  },
];

export default function Credits() {
  return (
    <SettingsSection title="Data credits">
      {SOURCES.map(({ use, ...link }) => (
        <View key={link.url} style={{ marginTop: -10 }}>
          <Link {...link} />
          <Text variant="caption" tone="faint" style={{ marginTop: -10, pointerEvents: 'none' }}>
            {use}
          </Text>
        </View>
      ))}
      <LegalLinks />
    </SettingsSection>
  );
}
