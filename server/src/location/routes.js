import { getCity, moveHomeCity, reportPosition } from '@hereabouts/core/wire/location';

export function locationRoutes(app, { location, progress }) {
  app.serve(reportPosition, async ({ user, body }) => ({ cell: await location.report(user, body) }));

  app.serve(getCity, ({ ip }) => location.cityFromIp(ip));

  app.serve(moveHomeCity, async ({ user }) => {
    const moved = await location.moveHome(user.id);
    return { ...moved, streakDays: progress.currentStreak(moved) };
  });
}
