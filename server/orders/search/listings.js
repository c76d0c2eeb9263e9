import { quantityInKg } from '@feria/domain/units';
import { insertion, sql } from '../../platform/sql.js';
import { termsOf } from './terms.js';

const toListing = order => {
  const { id: orderId, expiresAt, canton, lat, lng } = order;
  const kg = quantityInKg(order);
  return {
    orderId,
    expiresAt,
    canton,
    lat,
    lng,
    kg,
    terms: termsOf(order, kg).join(' '),
  };
};

// Ids must be committed in order: a process that had read on past a slower writer's id would never see it.
const takeTurn = tx => tx.lock('listings');

const insertListings = (tx, listings) =>
  tx.run(sql`INSERT INTO listings ${insertion(listings)}`);

const replaceListing = async (tx, listing) => {
  await takeTurn(tx);
  await tx.run(sql`DELETE FROM listings WHERE order_id = ${listing.orderId}`);
  await insertListings(tx, listing);
};

export const listNewOrders = async (tx, orders) => {
  await takeTurn(tx);
  await insertListings(tx, orders.map(toListing));
};

export const unlist = (tx, { id, expiresAt }) =>
  replaceListing(tx, { orderId: id, expiresAt });

/** Call it with the order's row after every change, in the same transaction. */
export const relist = (tx, order) =>
  order.status === 'open'
    ? replaceListing(tx, toListing(order))
    : unlist(tx, order);

export const unlistAll = async tx => {
  await takeTurn(tx);
  await tx.run(sql`DELETE FROM listings WHERE terms IS NOT NULL`);
  await tx.run(sql`
    INSERT INTO listings (order_id, expires_at) SELECT id, expires_at FROM orders WHERE status = 'open'`);
};

export const listListingsAfter = (db, { id, count }) =>
  db.all(
    sql`SELECT * FROM listings WHERE id > ${id} ORDER BY id LIMIT ${count}`,
  );

/** Every index passes over an expired order by itself, so none needs its row. */
export const sweepListings = ({ db, clock }) =>
  db.run(sql`DELETE FROM listings WHERE expires_at <= ${clock.now()}`);
