import { authenticate, isSessionOpen } from '../accounts/sessions.js';
import { readEvent } from './inbox.js';
import { NOTIFIED, UNREAD_REMOVED } from './notify.js';
import { countUnread } from './queries.js';

export const CLOSE_UNAUTHORIZED = 4401;

/** Keeps this process's signed-in sockets by user, and sends them what any process signals. */
export const createAudience = async context => {
  const { db, log } = context;
  const byUser = new Map();

  const join = (socket, { userId, token }) => {
    if (!byUser.has(userId)) byUser.set(userId, new Map());
    const sockets = byUser.get(userId).set(socket, token);
    socket.once('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) byUser.delete(userId);
    });
  };

  /** Closes the user's sockets whose token no longer works, and returns the others. */
  const closeRevoked = async ({ userId }) => {
    const kept = [];
    for (const [socket, token] of byUser.get(userId) ?? []) {
      if (await isSessionOpen(context, token)) kept.push(socket);
      else socket.close(CLOSE_UNAUTHORIZED);
    }
    return kept;
  };

  const sending = read => async signal => {
    // Asked again here, because a revocation's signal is lost if it comes while the database is reconnecting.
    const sockets = await closeRevoked(signal);
    const event = sockets.length > 0 && (await read(signal));
    if (event) sockets.forEach(socket => socket.send(JSON.stringify(event)));
  };

  const deliver = sending(({ id }) => readEvent(context, id));

  // As a heartbeat, which a client that knows nothing of the count passes over.
  const recount = sending(async ({ userId }) => ({
    type: 'heartbeat',
    unreadCount: await countUnread(db, userId),
  }));

  // After a failure nobody knows what these sockets missed. Their phones reconnect and catch up.
  const listen = (channel, handle) =>
    db.listen(channel, payload =>
      handle(payload).catch(err => {
        log.error({ err, channel }, 'could not reach a user’s sockets');
        byUser.get(payload.userId)?.forEach((_, socket) => socket.terminate());
      }),
    );
  await listen(NOTIFIED, deliver);
  await listen(UNREAD_REMOVED, recount);
  await listen('sessions_revoked', closeRevoked);

  return {
    /** Resolves to whether the token is good, in which case the socket now gets its user's notifications. */
    admit: async (socket, token) => {
      const user = await authenticate(context, token);
      if (!user || socket.readyState !== socket.OPEN) return false;
      join(socket, { userId: user.id, token });
      // A revocation between the first look and joining would have found no socket to close.
      return isSessionOpen(context, token);
    },
  };
};
