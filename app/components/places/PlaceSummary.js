import { View } from 'react-native';
import { CATEGORY_LOOKS } from '../../constants/categories';
import { BAR_GROWTH } from '../../constants/theme';
import { useDistanceTo } from '../../hooks/useDistanceTo';
import { makeStyles } from '../../hooks/useTheme';
import { counted } from '../../utils/placeWords';
import Card from '../Card';
import Icon from '../Icon';
import Tag from '../Tag';
import Text from '../Text';

function Figure({ icon, tone, value, caption, spoken }) {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={spoken} style={styles.figure}>
      <View style={styles.value}>
        <Icon name={icon} size={17} tone={tone} />
        <Text variant="title">{value}</Text>
      </View>
      <Text variant="caption" tone="faint" centred maxFontSizeMultiplier={BAR_GROWTH}>
        {caption}
      </Text>
    </View>
  );
}

export default function PlaceSummary({ place }) {
  const styles = useStyles();
  const { name, category, avgRating, reviewCount, checkins24h, trendScore } = place;
  const distance = useDistanceTo(place);
  const reviews = reviewCount > 0 ? counted(reviewCount, 'review') : 'No reviews';
  const rating = reviewCount > 0 ? avgRating.toFixed(1) : '–';

  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <Tag {...CATEGORY_LOOKS[category]} />
        {distance ? <Text variant="label" tone="secondary">{`${distance} away`}</Text> : null}
      </View>
      <Text role="heading" variant={name.length > 28 ? 'title' : 'display'}>
        {name}
      </Text>
      <View style={styles.figures}>
        <Figure
          icon="flame"
          tone="streak"
          value={trendScore}
          caption="Trend score"
          spoken={`Trend score ${trendScore}`}
        />
        <View style={styles.rule} />
        <Figure
          icon="location"
          tone="accentText"
          value={checkins24h}
          caption={checkins24h === 1 ? 'Check-in, 24\u00A0h' : 'Check-ins, 24\u00A0h'}
          spoken={`${counted(checkins24h, 'check-in')} in the last 24 hours`}
        />
        <View style={styles.rule} />
        <Figure
          icon="star"
          tone="star"
          value={rating}
          caption={reviews}
          spoken={reviewCount > 0 ? `Rated ${rating} from ${reviews}` : reviews}
        />
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: { gap: space.md, padding: 20, paddingBottom: space.lg, borderRadius: radius.xl },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  figures: { flexDirection: 'row', marginHorizontal: -space.lg, paddingTop: space.xs },
  figure: { flex: 1, alignItems: 'center', gap: 2 },
  value: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  rule: { width: 1, backgroundColor: colors.border },
}));
