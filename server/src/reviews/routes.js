import { deleteReview, getMyReviews, getPlaceReviews, saveReview } from '@hereabouts/core/wire/reviews';
import { notFound } from '../errors.js';

export function reviewRoutes(app, { reviews, places }) {
  app.serve(saveReview, ({ user, body }) => reviews.save(user, body));
  app.serve(deleteReview, ({ user, params }) => reviews.remove(user, params.id));
  app.serve(getMyReviews, ({ user, query }) => reviews.own(user, query.before));
  app.serve(getPlaceReviews, async ({ user, params, query }) => {
    if (!(await places.get(params.id))) throw notFound('That place');
    return reviews.atPlace(user, params.id, query.before);
  });
}
