import { randomBytes } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { HOUR, MINUTE } from '@hereabouts/core/time';
import { cleanUpload } from './clean.js';
import { MOST_BYTES_KEPT, noRoomLeft, tooManyBytes } from './refusals.js';

const UNATTACHED_FOR = HOUR;

const unguessable = () => randomBytes(18).toString('base64url');

export function createUploads({ db, clock, config, jobs, media }) {
  const incoming = path.join(config.MEDIA_DIR, 'incoming');

  // A raw upload still holds its metadata. Only a crash leaves one behind.
  jobs.every('clear-incoming', 5 * MINUTE, async () => {
    await mkdir(incoming, { recursive: true, mode: 0o700 });
    for (const name of await readdir(incoming)) {
      const began = Number.parseInt(name, 10);
      if (!(Math.abs(clock.now() - began) < 15 * MINUTE)) await rm(path.join(incoming, name), { force: true });
    }
  });

  async function bytesKeptBy(ownerId) {
    const { total } = await db
      .selectFrom('media')
      .select((eb) => eb.fn.sum('bytes').as('total'))
      .where('ownerId', '=', ownerId)
      .executeTakeFirst();
    return total ?? 0;
  }

  async function keep(ownerId, { kind, extension, bytes, size }) {
    if ((await bytesKeptBy(ownerId)) + bytes.length > MOST_BYTES_KEPT) throw noRoomLeft();
    // A photo's name ends in its size, so that the app can frame it before it has loaded.
    const url = `/media/${unguessable()}${size ? `-${size}` : ''}.${extension}`;
    // The row goes first, so that the sweep knows of every file.
    await db
      .insertInto('media')
      .values({ url, ownerId, kind, bytes: bytes.length, expiresAt: clock.now() + UNATTACHED_FOR })
      .execute();
    try {
      await writeFile(media.fileOf(url), bytes, { mode: 0o600, flush: true });
    } catch (error) {
      await media.retire(db, url);
      throw error;
    }
    return url;
  }

  return {
    /** Stores what a stream holds as the owner's upload, and gives its URL. */
    async store(ownerId, stream) {
      await mkdir(incoming, { recursive: true, mode: 0o700 });
      const raw = path.join(incoming, `${clock.now()}-${unguessable()}`);
      try {
        await pipeline(stream, createWriteStream(raw, { mode: 0o600 }));
        if (stream.truncated) throw tooManyBytes();
        return await keep(ownerId, await cleanUpload(raw));
      } finally {
        await rm(raw, { force: true });
      }
    },
  };
}
