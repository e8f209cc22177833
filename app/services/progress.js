import { getBadges, getLeaderboard, getVisitedCells } from '@hereabouts/core/wire/progress';
import { refreshUser } from './account';
import { call } from './api';

const progressQuery = (endpoint, query) => ({
  queryKey: ['progress', endpoint.path, query],
  queryFn: ({ signal }) => call(endpoint, { query, signal }),
});

export const badgesQuery = progressQuery(getBadges);
export const visitsQuery = progressQuery(getVisitedCells);
export const leaderboardQuery = (period) => progressQuery(getLeaderboard, { period });

/** Points and streak come with the user, who is kept in the session. */
export const userQuery = { queryKey: ['progress', 'user'], queryFn: refreshUser };
