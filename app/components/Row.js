import { View } from 'react-native';
import { makeStyles } from '../hooks/useTheme';
import Text from './Text';

/** A fact, with an optional picture before it and its control after it, or beneath it when large text leaves no room. */
export default function Row({ picture, title, hint, children }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {picture}
      <View style={styles.words}>
        <Text variant="strong" style={styles.title}>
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

const useStyles = makeStyles(({ size, space }) => ({
  row: { minHeight: size.target, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  words: { flexGrow: 1, flexBasis: '45%', gap: 2 },
  title: { textAlign: 'left' },
}));
