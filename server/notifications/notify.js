import { NOTIFICATION_TYPES, subjectOf } from '@feria/domain/notifications';
import {
  deleteBySubject,
  findRecipient,
  insertNotification,
} from './queries.js';

export const NOTIFIED = 'notified';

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

/** For an order or post that is being deleted: a notification about it would open nothing. */
export const removeNotificationsAbout = (tx, { targetType, targetId }) =>
  deleteBySubject(tx, subjectKey({ type: targetType, id: targetId }));
