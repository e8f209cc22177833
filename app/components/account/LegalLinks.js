import { View } from 'react-native';
import { makeStyles } from '../../hooks/useTheme';
import { useSite } from '../../stores/site';
import Link from '../Link';

/** The operator's terms and privacy policy, where they have given any. */
export default function LegalLinks() {
  const styles = useStyles();
  const { termsUrl, privacyUrl } = useSite();
  if (!termsUrl && !privacyUrl) return null;
  return (
    <View style={styles.links}>
      {termsUrl && <Link title="Terms of use" url={termsUrl} />}
      {privacyUrl && <Link title="Privacy policy" url={privacyUrl} />}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.xl },
}));
