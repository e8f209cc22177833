import { fileURLToPath } from 'node:url';
import { EARTH_RADIUS_M, radians } from '@hereabouts/core/distance';

/** An invented town with streets, a river and nine places. It lies over Berlin, so it keeps Berlin's time. */
export const TEST_TOWN = fileURLToPath(new URL('./test-town.osm', import.meta.url));

/** The café is in the middle of cell `u33dc0`, Old Market. The viewpoint is 1.1 km from it, and the far café 4 km. */
export const LANDMARKS = {
  cafe: { sourceId: 'node/1', name: 'Corner Café', category: 'food', lat: 52.5174, lon: 13.4088 },
  bakery: { sourceId: 'node/2', name: 'Bäckerei Weiß', category: 'food', lat: 52.51794, lon: 13.40747 },
  pub: { sourceId: 'node/3', name: 'The Ferry Inn', category: 'drink', lat: 52.51677, lon: 13.410426 },
  club: { sourceId: 'node/4', name: 'Night Owl', category: 'nightlife', lat: 52.518479, lon: 13.412495 },
  hall: { sourceId: 'node/5', name: 'Harbour Hall', category: 'events', lat: 52.515961, lon: 13.404662 },
  viewpoint: { sourceId: 'node/6', name: 'Windmill Hill', category: 'outdoors', lat: 52.523695, lon: 13.422101 },
  farCafe: { sourceId: 'node/7', name: 'Far Field Café', category: 'food', lat: 52.553373, lon: 13.4088 },
  // Areas, whose points the importer works out.
  park: { sourceId: 'way/1', name: 'Linden Park', category: 'outdoors' },
  museum: { sourceId: 'relation/1', name: 'Town Museum', category: 'culture' },
};

/** The position this many metres north of another. */
export const northOf = ({ lat, lon }, metres) => ({ lat: lat + metres / EARTH_RADIUS_M / radians(1), lon });

/** Imports the town, and gives the row of each landmark by its key. */
export async function importTestTown(site) {
  await site.importer.importFile(TEST_TOWN);
  const rows = await site.db.selectFrom('places').selectAll().execute();
  const rowOf = ({ sourceId }) => rows.find((row) => row.sourceId === sourceId);
  return Object.fromEntries(Object.entries(LANDMARKS).map(([key, landmark]) => [key, rowOf(landmark)]));
}
