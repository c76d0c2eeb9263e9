import { canonical } from '@feria/domain/accounts';
import { toIso } from '@feria/domain/time';
import { readCursor, toPage } from '../platform/paging.js';
import { readItem } from './items.js';
import { presentReport, readPerson } from './present.js';
import { listActions } from './queries.js';
import { findReport } from './reportQueries.js';

const isInForce = {
  uphold: ({ report }) => report?.outcome === 'upheld',
  hide: ({ item }) => item?.isHidden,
  grant_press: ({ user }) => user?.isPress,
};

const describe = async (context, row) => {
  const report = row.reportId && (await findReport(context.db, row.reportId));
  const entry = {
    ...row,
    createdAt: toIso(row.createdAt),
    moderator: await readPerson(context, row.moderatorId),
    user: await readPerson(context, row.authorId),
    item: row.targetId && (await readItem(context.db, row)),
    report: report ? presentReport(report) : null,
  };
  return { ...entry, canUndo: Boolean(isInForce[row.action]?.(entry)) };
};

/** What moderators have done, newest first; with `username`, only what concerns that person. */
export const readHistory = async (context, { username, cursor, limit }) => {
  const [before = Number.MAX_SAFE_INTEGER] = readCursor(cursor);
  const rows = await listActions(context.db, {
    username: username && canonical(username),
    before,
    limit: limit + 1,
  });
  const { items, next } = toPage(rows, limit, row => describe(context, row));
  return { items: await Promise.all(items), next };
};
