import { memo } from 'react';
import { Platform, View } from 'react-native';
import { CATEGORY_LOOKS } from '../../constants/categories';
import { BAR_GROWTH } from '../../constants/theme';
import { useDistanceTo } from '../../hooks/useDistanceTo';
import { MostGrowth, makeStyles } from '../../hooks/useTheme';
import { placeSummary } from '../../utils/placeWords';
import Card from '../Card';
import Icon from '../Icon';
import Text from '../Text';
import CategoryDisc from './CategoryDisc';
import Direction from './Direction';

/** A place in a list: its name, category, distance, rating and live score. `onPress` is given the place. */
function PlaceCard({ place, rank, onPress, style, ...rest }) {
  const styles = useStyles();
  const distance = useDistanceTo(place);
  const rating = place.reviewCount > 0 ? place.avgRating.toFixed(1) : null;
  const spoken = [
    rank && `Number ${rank}`,
    placeSummary(place),
    distance && `${distance} away`,
    rating && `rated ${rating}`,
  ];
  // A browser names the button from its visible words, which is what voice control listens for.
  const label = Platform.OS === 'web' ? undefined : spoken.filter(Boolean).join(', ');

  return (
    <Card {...(onPress && { label, onPress: () => onPress(place) })} style={[styles.card, style]} {...rest}>
      <CategoryDisc place={place} rank={rank} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2} style={styles.name}>
          {place.name}
        </Text>
        <View style={styles.facts}>
          <Text variant="overline" tone="accentText">
            {CATEGORY_LOOKS[place.category].title}
          </Text>
          {distance ? (
            <Text variant="caption" tone="secondary">
              {distance}
            </Text>
          ) : null}
          {rating ? (
            <View style={styles.figure}>
              <Icon name="star" size={11} tone="star" />
              <Text variant="caption" tone="secondary">
                {rating}
              </Text>
            </View>
          ) : null}
        </View>
      </View>
      {place.trendScore > 0 && (
        // The name needs the room more than the score does.
        <MostGrowth value={BAR_GROWTH}>
          <View style={styles.trend}>
            <View style={styles.figure}>
              <Icon name="flame" size={15} tone="streak" />
              <Text variant="strong" style={styles.score}>
                {place.trendScore}
              </Text>
            </View>
            <Direction direction={place.direction} />
          </View>
        </MostGrowth>
      )}
    </Card>
  );
}

export default memo(PlaceCard);

const useStyles = makeStyles(({ space }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md, boxShadow: 'none' },
  words: { flex: 1, gap: 2 },
  name: { fontWeight: '800', letterSpacing: -0.2, textAlign: 'left' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  figure: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  trend: { alignItems: 'flex-end', gap: 2 },
  score: { fontWeight: '800', fontVariant: ['tabular-nums'] },
}));
