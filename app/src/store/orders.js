import {
  api,
  createRequest,
  KEPT_OFFLINE,
  pagedList,
  showAnswerIn,
  whenSaved,
} from './api';
import {
  removeFromLists,
  showOnCards,
  useListedMeanwhile,
} from './listedItems';

const change = query => ({
  query,
  invalidatesTags: ['Order'],
  onQueryStarted: whenSaved(showAnswerIn('order'), showOnCards),
});

export const {
  useCloseOrderMutation,
  useContactOwnerMutation,
  useCreateOrderMutation,
  useDeleteOrderMutation,
  useEditOrderMutation,
  useOrderMapQuery,
  useOrderQuery,
  useOrdersInfiniteQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    orders: build.infiniteQuery({
      ...pagedList('/orders'),
      // One person's list shows statuses, which each step of a deal changes.
      providesTags: (_pages, _error, params) =>
        params?.owner ? ['Order', 'Deal'] : ['Order'],
      extraOptions: KEPT_OFFLINE,
    }),
    orderMap: build.query({
      query: params => ({ url: '/orders/map', params }),
      providesTags: ['Order'],
    }),
    order: build.query({
      query: id => `/orders/${encodeURIComponent(id)}`,
      providesTags: (_order, _error, id) => [{ type: 'Order', id }],
      extraOptions: KEPT_OFFLINE,
    }),
    createOrder: build.mutation(change(createRequest('/orders'))),
    editOrder: build.mutation(
      change(({ id, ...data }) => ({
        url: `/orders/${id}`,
        method: 'PATCH',
        data,
      })),
    ),
    closeOrder: build.mutation(
      change(id => ({ url: `/orders/${id}/close`, method: 'POST' })),
    ),
    deleteOrder: build.mutation({
      query: id => ({ url: `/orders/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Order', 'Deal'],
      onQueryStarted: whenSaved((_answer, targetId) =>
        removeFromLists({ targetType: 'order', targetId }),
      ),
    }),
    contactOwner: build.mutation({
      query: id => ({ url: `/orders/${id}/contact`, method: 'POST' }),
    }),
  }),
});

/** An order to read. At first it may be a list's card, with no description, reference, phone or owner's record. */
export const useOrder = (orderId, options) =>
  useListedMeanwhile(useOrderQuery(orderId, options), {
    targetType: 'order',
    targetId: orderId,
  });
