import formbody from '@fastify/formbody';
import { createMe, deleteMe, exchangeToken, getMe, signOut, updateMe } from '@hereabouts/core/wire/accounts';
import { sendFailure, toRefusal } from '../http/failures.js';
import { tokenError } from './grants.js';

const GRANT_TYPES = ['authorization_code', 'refresh_token'];

/** RFC 6749 wants a 400 with `error` for a request that cannot be read, whatever is wrong with it. */
function asTokenError(error, grantType) {
  const { status, message } = toRefusal(error);
  if (error.details?.error || [403, 429].includes(status) || status >= 500) return error;
  return grantType && typeof grantType === 'string' && !GRANT_TYPES.includes(grantType)
    ? tokenError('unsupported_grant_type', `Use ${GRANT_TYPES.join(' or ')}.`)
    : tokenError('invalid_request', message);
}

export function accountRoutes(app, { accounts, deletion, grants, sessions }) {
  // Only this route takes a form.
  app.register(async (scope) => {
    await scope.register(formbody);
    scope.setErrorHandler((error, request, reply) =>
      sendFailure(asTokenError(error, request.body?.grant_type), request, reply),
    );
    scope.serve(exchangeToken, ({ body }) => grants.exchange(body));
  });

  app.serve(signOut, ({ sessionId }) => sessions.end(sessionId));

  app.serve(getMe, ({ user }) => accounts.describe(user));
  app.serve(createMe, ({ user, body, ip }) => accounts.createProfile(user, body, ip));
  app.serve(updateMe, ({ user, body }) => accounts.updateProfile(user, body));
  app.serve(deleteMe, async ({ user }) => {
    await deletion.request(user.id);
    return { status: 'deletionRequested' };
  });
}
