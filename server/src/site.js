import { createDeletion } from './accounts/deletion.js';
import { createGrants } from './accounts/grants.js';
import { createIdentities } from './accounts/identities.js';
import { createAccounts } from './accounts/profiles.js';
import { createSessions } from './accounts/sessions.js';
import { createSignIn } from './accounts/sign-in/steps.js';
import { createUsers } from './accounts/users.js';
import { createChat } from './chat/chat.js';
import { createCheckins } from './checkins/checkins.js';
import { joinCluster } from './cluster/join.js';
import { openDatabase } from './database/open.js';
import { createImporter } from './importer/importer.js';
import { scheduleVacuum } from './database/upkeep.js';
import { createJobs } from './jobs.js';
import { createLive } from './live/live.js';
import { createLocation } from './location/location.js';
import { createMediaLibrary } from './media/library.js';
import { createUploads } from './media/uploads.js';
import { createPlaces } from './places/places.js';
import { createTrending } from './places/trending.js';
import { createTrends } from './places/trends.js';
import { createPosts } from './posts/posts.js';
import { createProgress } from './progress/progress.js';
import { createPush } from './push/push.js';
import { createReviews } from './reviews/reviews.js';
import { createBlocks } from './safety/blocks.js';
import { createModeration } from './safety/moderation.js';
import { createReports } from './safety/reports.js';
import { createVisibility } from './safety/visibility.js';
import { ensureSecret } from './secrets.js';
import { createTiles } from './tiles/tiles.js';

/**
 * Builds the site: the plumbing and each feature's logic, with nothing of HTTP. A feature is handed the site, and may
 * take at once what stands above it here. What stands below, it reaches through `site` when it is called.
 */
export async function buildSite(given) {
  const { config, log, onClose } = given;
  // `content` holds, for each type that can be reported, what moderation and account deletion need of it.
  const site = { ...given, content: {} };

  site.db = await openDatabase(config, log, onClose);
  site.secrets = { auth: ensureSecret(config, 'AUTH_SECRET'), staff: ensureSecret(config, 'STAFF_SECRET') };
  Object.assign(site, await joinCluster(site));
  site.jobs = createJobs(site);
  if (!config.DATABASE_URL) scheduleVacuum(site);

  site.users = createUsers(site);
  site.sessions = createSessions(site);
  site.visibility = createVisibility(site);
  site.media = createMediaLibrary(site);
  site.identities = createIdentities(site);
  site.grants = createGrants(site);
  site.accounts = createAccounts(site);
  site.deletion = createDeletion(site);
  site.signIn = createSignIn(site);
  site.blocks = createBlocks(site);
  site.reports = createReports(site);
  site.moderation = createModeration(site);
  site.location = await createLocation(site);
  site.trending = createTrending(site);
  site.trends = createTrends(site);
  site.places = createPlaces(site);
  site.tiles = createTiles(site);
  site.importer = createImporter(site);
  site.checkins = createCheckins(site);
  site.chat = createChat(site);
  site.live = createLive(site);
  site.progress = createProgress(site);
  site.uploads = createUploads(site);
  site.reviews = createReviews(site);
  site.posts = createPosts(site);
  site.push = createPush(site);

  return site;
}
