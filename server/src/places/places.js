import { notFound } from '../errors.js';
import { hourlyCheckins } from './chart.js';

export function createPlaces(site) {
  const { db, clock, trending } = site;
  const get = (id) => db.selectFrom('places').selectAll().where('id', '=', id).executeTakeFirst();

  return {
    /** The place's row, retired or not. Undefined if there is none. */
    get,

    /** A retired place keeps its page, since check-ins, posts and reviews still point at it. */
    async detail(id, viewer) {
      const [place, nextCheckInAt] = await Promise.all([get(id), site.checkins.nextAllowedAt(viewer.id, id)]);
      if (!place) throw notFound('That place');
      return { ...place, nextCheckInAt, hourlyCheckins: await hourlyCheckins(db, place, clock.now()) };
    },

    /** Call after committing a change to these places. With no ids, any place may have come, moved or gone. */
    async changed(placeIds) {
      if (!placeIds) {
        await Promise.all([trending.clear(), site.location.mapChanged()]);
        return;
      }
      const places = await db
        .selectFrom('places')
        .select(['lat', 'lon'])
        .where((where) => where('id', '=', where.fn.any(where.val(placeIds))))
        .execute();
      await trending.drop(places);
    },
  };
}
