import { REPORT_LIMITS, validateReport } from '@feria/domain/reports';
import { forbidden, found, refuseInvalid } from '../platform/errors.js';
import { spendDaily } from '../platform/limits.js';
import { lockItem, readItem } from './items.js';
import { presentReport } from './present.js';
import { findPerson } from './queries.js';
import { findOpenReportBy, insertReport } from './reportQueries.js';

// A leaving user's comments stay in sight. Everything else of theirs is gone.
const findInSight = async (tx, target) => {
  const item = await readItem(tx, target);
  if (!item || item.isHidden) return null;
  if (target.targetType === 'comment') return item;
  const author = await findPerson(tx, item.authorId);
  return author?.deletionRequestedAt === null ? item : null;
};

const addReport = async (tx, { reporterId, reason, now }, target) => {
  const { authorId, excerpt } = found(await findInSight(tx, target));
  if (authorId === reporterId) throw forbidden('report_own');
  await spendDaily(tx, {
    code: 'report_limit',
    userId: reporterId,
    limit: REPORT_LIMITS.perDay,
    now,
  });
  return insertReport(tx, {
    ...target,
    reporterId,
    authorId,
    excerpt,
    reason: reason.trim(),
    status: 'open',
    createdAt: now,
  });
};

/** Someone has one open report on an item, so a retry after a lost answer returns the first. */
export const fileReport = async (
  { db, clock },
  user,
  { reason, ...target },
) => {
  refuseInvalid(validateReport({ reason }));
  const filing = { reporterId: user.id, reason, now: clock.now() };
  const report = await db.transaction(async tx => {
    await lockItem(tx, target);
    const earlier = await findOpenReportBy(tx, user.id, target);
    return earlier ?? addReport(tx, filing, target);
  });
  return presentReport(report);
};
