import { insertAction } from './queries.js';

/**
 * Runs a moderator's work in one transaction. `work` gets `{ tx, now, record }`, and calls
 * `record(action, { targetType, targetId, authorId }, reportId)` for each change that it makes.
 */
export const actAs = ({ db, clock }, moderator, work) => {
  const now = clock.now();
  return db.transaction(tx => {
    const record = (action, { targetType, targetId, authorId }, reportId) =>
      insertAction(tx, {
        moderatorId: moderator.id,
        action,
        targetType,
        targetId: targetType === 'user' ? null : targetId,
        authorId,
        reportId,
        createdAt: now,
      });
    return work({ tx, now, record });
  });
};
