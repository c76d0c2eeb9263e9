import { toIso } from '@feria/domain/time';
import { presentPerson } from '../accounts/people.js';
import { readCursor, toPage } from '../platform/paging.js';
import { countUnread, findNotification, listNotifications } from './queries.js';

const present = (row, now) => ({
  id: row.id,
  userId: row.userId,
  type: row.type,
  refId: row.refId,
  actor: presentPerson(row, now),
  data: JSON.parse(row.data),
  read: row.isRead,
  createdAt: toIso(row.createdAt),
});

export const readInbox = async (
  { db, clock },
  { userId, cursor, after, limit },
) => {
  const [before] = readCursor(cursor);
  const rows = await listNotifications(db, {
    userId,
    before,
    after,
    limit: limit + 1,
  });
  return {
    ...toPage(rows, limit, row => present(row, clock.now())),
    unreadCount: await countUnread(db, userId),
  };
};

/** A notification as a socket carries it, with the count for the bell; null if it has since been removed. */
export const readEvent = async ({ db, clock }, id) => {
  const row = await findNotification(db, id);
  if (!row) return null;
  return {
    ...present(row, clock.now()),
    unreadCount: await countUnread(db, row.userId),
  };
};
