import { registerDevice } from '@hereabouts/core/wire/push';
import { saveDevice } from './devices.js';

export function pushRoutes(app, { db }) {
  app.serve(registerDevice, ({ user, sessionId, body }) => saveDevice(db, { userId: user.id, sessionId }, body));
}
