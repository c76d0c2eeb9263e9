// An order, a post or one of her deals as it stands in the lists that are already loaded.
import { KINDS } from '@feria/domain/orderKinds';
import { useSelector } from 'react-redux';
import { api, dropFromPages } from './api';

// Only the feed names its items' type; elsewhere an order is known by its kind, and her own deal by its deadline.
const typeOf = item => {
  if (KINDS.includes(item?.kind)) return 'order';
  return item?.answerBy ? 'deal' : item?.type;
};

const isTarget = (item, { targetType, targetId }) =>
  typeOf(item) === targetType && item.id === targetId;

const findItem = (data, target) =>
  (data?.pages?.flatMap(page => page.items) ?? [data]).find(item =>
    isTarget(item, target),
  );

/** Until `query` answers, the copy in a loaded list stands in, so that its screen opens at once and offline. */
export const useListedMeanwhile = (query, target) => {
  const list = useSelector(
    state =>
      !query.currentData &&
      Object.values(state[api.reducerPath].queries).find(({ data }) =>
        findItem(data, target),
      ),
  );
  if (!list) return query;
  const { data, fulfilledTimeStamp } = list;
  return { ...query, currentData: findItem(data, target), fulfilledTimeStamp };
};

const changeLoaded = change => (dispatch, getState) =>
  api.util
    .selectInvalidatedBy(getState(), ['Post', 'Order'])
    .forEach(({ endpointName, originalArgs }) =>
      dispatch(api.util.updateQueryData(endpointName, originalArgs, change)),
    );

const changeListed = (target, change) =>
  changeLoaded(data => {
    const item = findItem(data, target);
    if (item) change(item);
  });

/** Takes a deleted order or post out of the loaded lists, seconds before they have reloaded. */
export const removeFromLists = target =>
  changeLoaded(data =>
    dropFromPages(data?.pages ?? [], item => isTarget(item, target)),
  );

/** Changes the count on every loaded card of an order or post; reloading its lists would lose her place in them. */
export const addToCommentCount = (target, change) =>
  changeListed(target, item => (item.commentCount += change));

/** Puts a saved order's new figures on its loaded cards, seconds before their lists have reloaded. */
export const showOnCards = order =>
  changeListed({ targetType: 'order', targetId: order.id }, card => {
    for (const field of Object.keys(card))
      if (field in order) card[field] = order[field];
  });
