import { z } from 'zod';
import { REVIEW_LENGTH } from '../limits.js';
import { ById, Id, Page, Time, endpoint, typedText } from './common.js';

const Stars = z.int().min(1).max(5);

const Review = z.object({
  id: Id,
  userId: Id,
  handle: z.string(),
  avatarUrl: z.string().nullable(),
  placeId: Id,
  placeName: z.string(),
  stars: Stars,
  text: z.string(),
  // Only its author is ever given a hidden review.
  status: z.enum(['visible', 'hidden']),
  // Other people get the date in the author's city, as 00:00 UTC: the time would say when the author was there.
  createdAt: Time,
  updatedAt: Time,
});

const Reviews = z.object({ reviews: z.array(Review), hasMore: z.boolean() });

export const saveReview = endpoint('PUT /reviews', {
  summary: "Write or replace the caller's one review of a place",
  access: 'active',
  body: z.object({ placeId: Id, stars: Stars, text: typedText(REVIEW_LENGTH).nullish() }),
  reply: Review,
});

export const deleteReview = endpoint('DELETE /reviews/:id', { summary: "Delete one's own review", params: ById });

export const getPlaceReviews = endpoint('GET /places/:id/reviews', {
  summary: "A place's reviews, newest first, and the caller's own; `before` is a review id",
  params: ById,
  query: Page,
  reply: Reviews.extend({ mine: Review.nullable() }),
});

export const getMyReviews = endpoint('GET /me/reviews', {
  summary: "The caller's own reviews, newest first",
  query: Page,
  reply: Reviews,
});
