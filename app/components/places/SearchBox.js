import { TextInput, View } from 'react-native';
import { BAR_GROWTH } from '../../constants/theme';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { grown } from '../../utils/grown';
import Icon from '../Icon';
import IconButton from '../IconButton';
import { useSearchBoxStyle } from '../map/MapTopBar';

const MOST_LENGTH = 200;

export default function SearchBox({ value, onChangeText, ...input }) {
  const styles = useStyles();
  const { colors, name } = useTheme();
  return (
    <View style={useSearchBoxStyle()}>
      <Icon name="search" size={18} tone="faint" />
      <TextInput
        role="searchbox"
        aria-label="Search places"
        placeholder="Search places"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={name}
        maxLength={MOST_LENGTH}
        maxFontSizeMultiplier={BAR_GROWTH}
        placeholderTextColor={colors.faint}
        selectionColor={colors.accent}
        style={grown(styles.input, BAR_GROWTH)}
        {...{ value, onChangeText, ...input }}
      />
      {value ? (
        <IconButton kind="plain" icon="close-circle" label="Clear the search" onPress={() => onChangeText('')} />
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, type }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    height: size.target,
    padding: 0,
    color: colors.text,
    fontSize: type.reading.fontSize,
    // The caret shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
