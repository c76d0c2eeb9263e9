import { metresBetween, pointOf, wholeKm } from '@feria/domain/positions';
import { useMemo } from 'react';
import { useItems } from '../../hooks/useItems';

export const withDistance = (order, position) =>
  position
    ? { ...order, distanceKm: wholeKm(metresBetween(position, pointOf(order))) }
    : order;

/** A list's orders with their distance. It is worked out here, so that her position need not leave the phone for it. */
export const useDistances = (query, position) => {
  const orders = useItems(query);
  return useMemo(
    () => orders.map(order => withDistance(order, position)),
    [orders, position],
  );
};
