import { z } from 'zod';
import { ById, Category, Cell, Count, Id, Position, Time, endpoint, optionalParam, typedText } from './common.js';
import { BadgeProgress } from './progress.js';

export const Direction = z.enum(['rising', 'steady', 'fading']);

export const Place = z.object({
  id: Id,
  sourceId: z.string(),
  name: z.string(),
  category: Category,
  lat: z.number(),
  lon: z.number(),
  cell: Cell,
  avgRating: z.number(),
  reviewCount: Count,
  checkins24h: Count,
  trendScore: Count,
  direction: Direction,
});

const PlaceDetail = Place.extend({
  checkins3h: Count,
  posts24h: Count,
  // Check-ins in each of the last 24 hours, oldest first. Null below five different visitors.
  hourlyCheckins: z.array(Count).nullable(),
  // When the caller may check in here again, or null if they may now.
  nextCheckInAt: Time.nullable(),
});

const Places = z.object({ places: z.array(Place) });
const Around = z.object({ cell: optionalParam(Cell), category: optionalParam(Category) });

export const getTrending = endpoint('GET /places', {
  summary: "The top 20 places that trend within 3 km of the cell's centre",
  query: Around,
  reply: Places,
});

export const getNearby = endpoint('GET /places/nearby', {
  summary: "All places within 1 km of the cell's centre, topped up to 50 from within 3 km",
  query: Around,
  reply: Places,
});

export const getPlacesInView = endpoint('GET /places/area', {
  summary: 'What a map between two corner cells shows: the hottest places, and quiet ones too when the area is small',
  query: z.object({ southWest: Cell, northEast: Cell, category: optionalParam(Category) }),
  reply: Places,
});

export const searchPlaces = endpoint('GET /places/search', {
  summary: "Places within 5 km of the cell's centre whose name holds the text, best match first",
  query: z.object({ q: typedText(200), cell: optionalParam(Cell) }),
  reply: Places,
});

export const getPlace = endpoint('GET /places/:id', {
  summary: 'One place, with what makes up its score',
  params: ById,
  reply: PlaceDetail,
});

export const checkIn = endpoint('POST /checkins', {
  summary: 'Check in within 150 m of a place; 422 too_far with distanceM; 409 too_soon with retryAt',
  access: 'active',
  body: Position.extend({ placeId: Id }),
  reply: z.object({ pointsAwarded: Count, place: PlaceDetail, badges: z.array(BadgeProgress) }),
});
