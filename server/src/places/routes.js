import { getNearby, getPlace, getPlacesInView, getTrending, searchPlaces } from '@hereabouts/core/wire/places';
import { findInView } from './area.js';
import { findNearby } from './nearby.js';
import { searchNearby } from './search.js';

export function placeRoutes(app, { db, users, places, trending }) {
  app.serve(getTrending, ({ user, query }) => trending.around(users.viewedCell(user, query.cell), query.category));

  app.serve(getNearby, async ({ user, query }) => ({
    places: await findNearby(db, users.viewedCell(user, query.cell), query.category),
  }));

  app.serve(getPlacesInView, async ({ query }) => ({ places: await findInView(db, query) }));

  app.serve(searchPlaces, async ({ user, query }) => ({
    places: await searchNearby(db, users.viewedCell(user, query.cell), query.q),
  }));

  app.serve(getPlace, ({ user, params }) => places.detail(params.id, user));
}
