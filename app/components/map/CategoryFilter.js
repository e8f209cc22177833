import { CATEGORIES } from '@hereabouts/core/categories';
import { ScrollView } from 'react-native';
import { CATEGORY_LOOKS } from '../../constants/categories';
import { makeStyles } from '../../hooks/useTheme';
import { useMapView } from '../../stores/mapView';
import Chip from '../Chip';

const choose = (category) => useMapView.setState({ category });

export default function CategoryFilter() {
  const styles = useStyles();
  const chosen = useMapView((state) => state.category);
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Category"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <Chip floating title="All" selected={!chosen} onPress={() => choose(undefined)} />
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          floating
          {...CATEGORY_LOOKS[category]}
          selected={category === chosen}
          onPress={() => choose(category === chosen ? undefined : category)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ space }) => ({
  // The padding is room for the chips' shadows, which the strip would clip.
  strip: { flexGrow: 0, marginBottom: -space.md },
  chips: { gap: 6, paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.md },
}));
