import { getNearby, getPlace, getPlacesInView, getTrending, searchPlaces } from '@hereabouts/core/wire/places';
import { findInView } from './area.js';
import { findNearby } from './nearby.js';
import { searchNearby } from './search.js';

export function placeRoutes(app, { db, users, places, trending }) {
  app.serve(getTrending, ({ user, query }) => trending.around(users.viewedCell(user, query.cell), query.category));

  app.serve(
    getNearby,
    async ({ user, query }) => (await findNearby(db, users.viewedCell(user, query.cell), query.category)).reply,
  );

  app.serve(getPlacesInView, async ({ query }) => (await findInView(db, query)).reply);

  app.serve(
    searchPlaces,
    async ({ user, query }) => (await searchNearby(db, users.viewedCell(user, query.cell), query.q)).reply,
  );

  app.serve(getPlace, ({ user, params }) => places.detail(params.id, user));
}
