import { postExpiry } from '@hereabouts/core/expiry';
import { ALIADOS } from './places';

/** A Post by someone else, made `age` milliseconds ago. Its id is its text. */
export function aPost(text, { age = 0, pinned = false, ...changes } = {}) {
  const createdAt = Date.now() - age;
  return {
    id: text.replace(/\W/g, '-'),
    authorId: 'other',
    handle: 'marta',
    avatarUrl: null,
    placeId: null,
    placeName: null,
    cell: 'ez3fh5',
    displayLat: ALIADOS.lat,
    displayLon: ALIADOS.lon,
    mediaType: 'none',
    mediaUrl: null,
    text,
    pinned,
    createdAt,
    expiresAt: postExpiry({ createdAt, pinned }),
    likeCount: 0,
    liked: false,
    status: 'visible',
    ...changes,
  };
}

export const pageOf = (posts, hasMore = false) => ({ posts, hasMore, serverTime: Date.now() });

export const aReview = (text, changes) => ({
  id: text.replace(/\W/g, '-'),
  userId: 'other',
  handle: 'marta',
  avatarUrl: null,
  placeId: 'cafe',
  placeName: 'Corner Café',
  stars: 4,
  text,
  status: 'visible',
  createdAt: Date.UTC(2027, 2, 10),
  updatedAt: Date.UTC(2027, 2, 10),
  ...changes,
});
