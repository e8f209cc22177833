import { ActivityIndicator, View } from 'react-native';
import { makeStyles, useTheme } from '../hooks/useTheme';

export default function LoadingState({ label = 'Loading', compact, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[compact ? styles.compact : styles.state, style]}>
      <ActivityIndicator aria-label={label} size={compact ? 'small' : 'large'} color={colors.accentText} />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  state: { flexGrow: 1, justifyContent: 'center', padding: space.xxl },
  compact: { padding: space.lg },
}));
