import { api, KEPT_OFFLINE, pagedList, showAnswerIn, whenSaved } from './api';
import { useListedMeanwhile } from './listedItems';

const RECENT_DEALS = 3;

/** A step of a deal. Its answer is shown at once, without waiting for the lists that it outdates. */
const dealStep = query => ({
  query,
  invalidatesTags: ['Deal', 'Order', 'Profile'],
  onQueryStarted: whenSaved(showAnswerIn('deal')),
});

const dealsApi = api.injectEndpoints({
  endpoints: build => ({
    candidates: build.infiniteQuery({
      ...pagedList(
        orderId => `/orders/${encodeURIComponent(orderId)}/candidates`,
      ),
      providesTags: ['Deal', 'Comment'],
    }),
    deal: build.query({
      query: id => `/completions/${encodeURIComponent(id)}`,
      providesTags: ['Deal'],
      extraOptions: KEPT_OFFLINE,
    }),
    ownDeals: build.infiniteQuery({
      ...pagedList('/completions'),
      providesTags: ['Deal'],
      extraOptions: KEPT_OFFLINE,
    }),
    confirmedDeals: build.infiniteQuery({
      ...pagedList(
        username => `/users/${username}/completions?limit=${RECENT_DEALS}`,
      ),
      providesTags: ['Deal'],
      extraOptions: KEPT_OFFLINE,
    }),
    requestDeal: build.mutation(
      dealStep(({ orderId, counterpartyId }) => ({
        url: `/orders/${orderId}/completions`,
        method: 'POST',
        data: { counterpartyId },
      })),
    ),
    answerDeal: build.mutation(
      dealStep(({ id, action }) => ({
        url: `/completions/${id}/${action}`,
        method: 'POST',
      })),
    ),
  }),
});

export const {
  useCandidatesInfiniteQuery,
  useOwnDealsInfiniteQuery,
  useConfirmedDealsInfiniteQuery,
  useRequestDealMutation,
  useAnswerDealMutation,
} = dealsApi;

export const useDeal = dealId =>
  useListedMeanwhile(dealsApi.useDealQuery(dealId), {
    targetType: 'deal',
    targetId: dealId,
  });
