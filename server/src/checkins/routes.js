import { checkIn } from '@hereabouts/core/wire/places';

export function checkinRoutes(app, { checkins }) {
  app.serve(checkIn, ({ user, body }) => checkins.checkIn(user, body));
}
