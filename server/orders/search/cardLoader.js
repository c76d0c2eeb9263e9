import DataLoader from 'dataloader';
import { listCardsById } from '../cardQueries.js';

// More would leave the process idle while the database answers one long query.
const PAGES_AT_ONCE = 5;

/**
 * Returns `load(ids)`, which gives a map by id that holds those of the orders that are still open. Searches that reach
 * this point together share one query, since on PostgreSQL a round trip costs as much as the rows. Nothing is kept.
 */
export const createCardLoader = ({ db, clock }) => {
  const readPages = async pages => {
    const rows = await listCardsById(db, pages.flat(), clock.now());
    const rowById = new Map(rows.map(row => [Number(row.id), row]));
    return pages.map(() => rowById);
  };
  const loader = new DataLoader(readPages, {
    cache: false,
    maxBatchSize: PAGES_AT_ONCE,
  });
  return ids => loader.load(ids);
};
