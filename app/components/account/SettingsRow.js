import { View } from 'react-native';
import { makeStyles } from '../../hooks/useTheme';
import Text from '../Text';

/** A fact, with an optional picture before it and its button after it. */
export default function SettingsRow({ picture, title, hint, children }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {picture}
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {hint ? (
          <Text variant="caption" tone="faint">
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
  title: { textAlign: 'left' },
}));
