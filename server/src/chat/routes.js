import { getActiveRooms, getMessage, getMessages, getRoom, getRooms, markRead } from '@hereabouts/core/wire/chat';
import { notFound } from '../errors.js';

export function chatRoutes(app, { chat: { rooms, history }, users }) {
  app.serve(getRooms, async ({ user, query }) => ({
    chats: await rooms.around(user.id, users.viewedCell(user, query.cell)),
  }));

  app.serve(getActiveRooms, async ({ user, query }) => ({
    chats: await rooms.active(user.id, users.viewedCell(user, query.cell)),
  }));

  app.serve(getRoom, ({ user, params }) => rooms.one(user.id, params.id));

  app.serve(getMessages, ({ user, params, query }) => history.page(user.id, params.id, query));

  app.serve(getMessage, async ({ user, params }) => {
    const message = await history.find(user.id, params.id, params.messageId);
    if (!message) throw notFound('That message');
    return message;
  });

  app.serve(markRead, ({ user, params, body }) => rooms.markRead(user.id, params.id, body.messageId));
}
