import { HIDEABLE_TYPES } from '@feria/domain/reports';
import { refreshTrust } from '../deals/trust.js';
import { conflict, found, invalid } from '../platform/errors.js';
import { actAs } from './act.js';
import { changeVisibility } from './hiding.js';
import { lockItem } from './items.js';
import { presentReport } from './present.js';
import {
  closeAsDuplicates,
  findReport,
  hasUpheldReport,
  setOutcome,
} from './reportQueries.js';

const lockReport = async (tx, id) => {
  await lockItem(tx, found(await findReport(tx, id)));
  // Read again, since whoever held the lock may have resolved it.
  return found(await findReport(tx, id));
};

const decide = async ({ tx, record }, report, { action, outcome }) => {
  const decided = found(await setOutcome(tx, report.id, outcome));
  if (action === 'uphold') await closeAsDuplicates(tx, report);
  if (report.authorId) await refreshTrust(tx, report.authorId);
  await record(action, report, report.id);
  return presentReport(decided);
};

// An item costs its author once, so agreeing with a later report of it only closes that report.
const verdictFor = async (tx, report, outcome) => {
  if (outcome === 'dismissed') return { action: 'dismiss', outcome };
  const isRepeat = await hasUpheldReport(tx, report);
  return { action: 'uphold', outcome: isRepeat ? 'duplicate' : outcome };
};

export const resolveReport = (context, moderator, { id, outcome, hide }) =>
  actAs(context, moderator, async act => {
    const report = await lockReport(act.tx, id);
    if (report.status !== 'open') throw conflict('report_resolved');
    if (hide && !HIDEABLE_TYPES.includes(report.targetType))
      throw invalid({ hide: 'profile_not_hideable' });
    if (hide) await changeVisibility(act, report, 'hide');
    return decide(act, report, await verdictFor(act.tx, report, outcome));
  });

/** Gives the author their points back. Whatever was hidden stays so until it is unhidden. */
export const reverseReport = (context, moderator, id) =>
  actAs(context, moderator, async act => {
    const report = await lockReport(act.tx, id);
    if (report.outcome !== 'upheld') throw conflict('report_not_upheld');
    return decide(act, report, { action: 'reverse', outcome: 'reversed' });
  });
