import { isStorable } from '@hereabouts/core/text';

// The first match wins, so a theatre with a bar is a theatre.
const CATEGORY_TAGS = [
  ['culture', 'tourism', ['museum', 'gallery']],
  ['culture', 'amenity', ['theatre', 'library', 'cinema', 'arts_centre', 'planetarium']],
  ['events', 'leisure', ['stadium']],
  ['events', 'amenity', ['events_venue', 'conference_centre', 'exhibition_centre', 'concert_hall', 'music_venue']],
  ['nightlife', 'amenity', ['nightclub']],
  ['food', 'amenity', ['restaurant', 'cafe', 'fast_food', 'food_court', 'ice_cream', 'marketplace']],
  ['drink', 'amenity', ['bar', 'pub', 'biergarten']],
  ['food', 'shop', ['bakery', 'pastry']],
  ['outdoors', 'leisure', ['park', 'garden']],
  ['outdoors', 'tourism', ['viewpoint']],
  ['outdoors', 'natural', ['beach']],
];

const CARE = ['clinic', 'hospital', 'doctors', 'dentist', 'nursing_home', 'shelter', 'social_facility', 'refugee_site'];
const SCHOOLS = ['school', 'kindergarten', 'childcare', 'college', 'university'];
const WORSHIP = ['church', 'chapel', 'cathedral', 'mosque', 'synagogue', 'temple', 'shrine', 'monastery'];
const ADULT = ['stripclub', 'brothel', 'swingerclub', 'love_hotel'];
const SENSITIVE_AMENITIES = [...CARE, ...SCHOOLS, ...ADULT, 'place_of_worship', 'monastery'];
// Many such clubs are mapped as plain nightclubs or bars, and only their name says more.
const ADULT_NAME =
  /\b(strip\W?(club|klub|bar\b|tease)|(table|lap)\W?danc|topless|swingers?\W?[ck]lub|sex\W?[ck]lub|gentlem[ae]n\W?s club|eroti[ck])|стриптиз/i;

const NEIGHBOURHOOD_KINDS = ['neighbourhood', 'quarter', 'suburb', 'borough', 'town', 'village', 'hamlet'];
const OTHER_NAME = /^(name:en|(alt|short|official|loc|int|old)_name(:en)?)$/;
// OpenStreetMap's own limit on a value.
const NAME_LENGTH = 255;

const valuesOf = (value) => value.split(';').map((one) => one.trim());
const isOneOf = (value, wanted) =>
  value !== undefined && valuesOf(value.toLowerCase()).some((one) => wanted.includes(one));
const isSet = (value) => value !== undefined && value !== 'no';

export const categoryOf = (tags) => CATEGORY_TAGS.find(([, key, wanted]) => isOneOf(tags[key], wanted))?.[0];

const isAdult = (tags) =>
  [...ADULT, 'erotic', 'striptease'].some((key) => isSet(tags[key])) ||
  isOneOf(tags.shop, ['erotic']) ||
  (isOneOf(tags.amenity, ['nightclub', 'bar', 'pub']) && ADULT_NAME.test(`${tags.name} ${tags.nightclub}`));

/** A check-in at a clinic, shelter, school, place of worship or sex venue would say too much, whatever else it is. */
export const isSensitive = (tags) =>
  isOneOf(tags.amenity, SENSITIVE_AMENITIES) ||
  isOneOf(tags.education, SCHOOLS) ||
  isSet(tags.healthcare) ||
  isSet(tags.social_facility) ||
  isSet(tags.place_of_worship) ||
  isAdult(tags) ||
  // `building` is what it was built as: a church that is now a pub has no religion.
  (isSet(tags.religion) && isOneOf(tags.building, WORSHIP));

export const isClosed = (tags) => tags.disused === 'yes' || tags.abandoned === 'yes';

export const isNeighbourhood = (tags) => NEIGHBOURHOOD_KINDS.includes(tags.place);

/** The name on one line, or '' when there is none that can be shown. */
export function tidyName(name = '') {
  const tidy = name
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();
  return isStorable(tidy) && [...tidy].length <= NAME_LENGTH ? tidy : '';
}

export const otherNames = (tags) =>
  Object.keys(tags)
    .filter((key) => OTHER_NAME.test(key))
    .flatMap((key) => valuesOf(tags[key]).map((name) => tidyName(name)))
    .filter(Boolean);
