import { getBadges, getLeaderboard, getVisitedCells } from '@hereabouts/core/wire/progress';

export function progressRoutes(app, { progress }) {
  app.serve(getBadges, async ({ user }) => ({ badges: await progress.badges(user) }));
  app.serve(getVisitedCells, async ({ user }) => ({ cells: await progress.visitedCells(user) }));
  app.serve(getLeaderboard, ({ user, query }) => progress.leaderboard(user, query.period ?? 'weekly'));
}
