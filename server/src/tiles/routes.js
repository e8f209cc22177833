import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { SECOND } from '@hereabouts/core/time';
import { z } from 'zod';
import { MAX_ZOOM } from './layers.js';

const gunzip = promisify(zlib.gunzip);

// One pan asks for dozens of tiles, which must not use up the allowance for other reads.
const TILES = { name: 'tiles', burst: 3000, interval: SECOND / 100 };

const index = z
  .string()
  .regex(/^\d{1,5}$/, 'A tile is three whole numbers.')
  .transform(Number);
const Tile = z
  .object({ z: index, x: index, y: index })
  .refine((tile) => tile.z <= MAX_ZOOM, `Tiles go up to zoom ${MAX_ZOOM}.`)
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'There is no such tile at that zoom.');

export function tileRoutes(app, { tiles }) {
  const options = {
    config: { access: 'member', limit: TILES },
    schema: {
      summary: 'A Mapbox vector tile of the imported map; 204 when empty',
      security: [{ user: [] }],
      params: Tile,
    },
  };

  app.get('/tiles/:z/:x/:y', options, async ({ params, headers }, reply) => {
    const tile = await tiles.get(params);
    // An empty square is not kept, so that a newly imported town shows at once.
    if (!tile) return reply.code(204).send();
    reply.headers({ 'cache-control': 'private, max-age=300', etag: tile.etag, vary: 'accept-encoding' });
    if (headers['if-none-match']?.includes(tile.etag)) return reply.code(304).send();
    reply.type('application/vnd.mapbox-vector-tile');
    if (!/\bgzip\b/.test(headers['accept-encoding'])) return gunzip(tile.gzipped);
    return reply.header('content-encoding', 'gzip').send(tile.gzipped);
  });
}
