import { NOTIFICATION_TYPES, subjectOf } from '@feria/domain/notifications';
import {
  deleteBySubject,
  findRecipient,
  insertNotification,
  listUnreadCausedBy,
} from './queries.js';

export const NOTIFIED = 'notified';
export const UNREAD_REMOVED = 'unread_removed';

// Past this many, a bell is put right when its app next opens.
const MOST_RECOUNTED = 1000;

const subjectKey = ({ type, id }) => `${type}:${id}`;

const wants = (recipient, type) =>
  !JSON.parse(recipient.mutedNotifications).includes(
    NOTIFICATION_TYPES[type].group,
  );

/**
 * Stores a notification, and has it sent to the user's sockets when `tx` commits. Nobody is told of their own act, of
 * a group that they muted, or twice of one type with one `dedupeKey`.
 */
export const notify = async (
  tx,
  { userId, type, refId, actorId = null, data = {}, dedupeKey = null, now },
) => {
  if (!userId || userId === actorId) return;
  const recipient = await findRecipient(tx, userId);
  if (!recipient || !wants(recipient, type)) return;
  const stored = await insertNotification(tx, {
    userId,
    actorId,
    type,
    refId,
    subject: subjectKey(subjectOf({ type, refId, data })),
    data: JSON.stringify(data),
    dedupeKey,
    createdAt: now,
  });
  if (stored) await tx.signal(NOTIFIED, { userId, id: stored.id });
};

const recountBells = async (tx, unread) => {
  for (const userId of new Set(unread.map(row => row.userId)))
    // A signal is stored for a while, and must not name someone who is being erased.
    if (await findRecipient(tx, userId))
      await tx.signal(UNREAD_REMOVED, { userId });
};

/** For an order or post that is being deleted: a notification about it would open nothing. */
export const removeNotificationsAbout = async (
  tx,
  { targetType, targetId },
) => {
  const subject = subjectKey({ type: targetType, id: targetId });
  const removed = await deleteBySubject(tx, subject);
  await recountBells(
    tx,
    removed.filter(row => !row.isRead),
  );
};

/** For someone who is asking for deletion, which hides every notification that they caused. */
export const withdrawNotificationsBy = async (tx, actorId) =>
  recountBells(
    tx,
    await listUnreadCausedBy(tx, { actorId, limit: MOST_RECOUNTED }),
  );
