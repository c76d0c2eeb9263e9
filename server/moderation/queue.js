import { toIso } from '@feria/domain/time';
import { readCursor, toPage } from '../platform/paging.js';
import { readItem } from './items.js';
import { presentReport, readPerson } from './present.js';
import { listWaiting, QUEUE_KINDS } from './queries.js';
import { findReport, hasUpheldReport } from './reportQueries.js';

const keyOf = ({ createdAt, kind, id }) => [createdAt, kind, id];

const oldestFirst = (a, b) =>
  a.createdAt - b.createdAt || a.kind - b.kind || a.id - b.id;

const describeReport = async (context, id) => {
  const report = await findReport(context.db, id);
  if (!report) return null;
  return {
    ...presentReport(report),
    type: 'report',
    user: await readPerson(context, report.authorId),
    reporter: await readPerson(context, report.reporterId),
    item: await readItem(context.db, report),
    isPenalised: await hasUpheldReport(context.db, report),
  };
};

/** Null when a purge took the entry away a moment ago. */
const describe = async (context, { kind, id, createdAt }) => {
  const { type } = QUEUE_KINDS[kind];
  if (type === 'report') return describeReport(context, id);
  const user = await readPerson(context, id);
  return user && { type, id, user, createdAt: toIso(createdAt) };
};

/** Reports, badge requests and deletion requests together, the one that has waited longest first. */
export const readQueue = async (context, { cursor, limit }) => {
  const range = { after: readCursor(cursor, 3), limit: limit + 1 };
  const kinds = await Promise.all(
    QUEUE_KINDS.map((_, kind) => listWaiting(context.db, kind, range)),
  );
  const { items, next } = toPage(
    kinds.flat().sort(oldestFirst),
    limit,
    entry => describe(context, entry),
    keyOf,
  );
  return { items: (await Promise.all(items)).filter(Boolean), next };
};
