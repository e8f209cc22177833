import { View } from 'react-native';
import { makeStyles } from '../hooks/useTheme';
import Chip from './Chip';

/** Chips that share a row and switch the list under them. `options` maps each value to its title. */
export default function ChipTabs({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {Object.entries(options).map(([option, title]) => (
        <Chip
          key={option}
          title={title}
          selected={option === value}
          onPress={() => onChange(option)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({ row: { flexDirection: 'row', gap: space.sm }, chip: { flex: 1 } }));
