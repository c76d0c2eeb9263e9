import { api, KEPT_OFFLINE, KEPT_OFFLINE_FOR_ALL } from './api';
import { selectSettings } from './settings';

const watchUrl = cropId => `/crops/${cropId}/watch`;

export const {
  endpoints: {
    crops: { initiate: loadCrops },
  },
  useCropsQuery,
  usePriceHistoryQuery,
  useWatchesQuery,
  useWatchCropMutation,
  useUnwatchCropMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    // The province is not an argument, so the last list stays when another is chosen with no signal.
    crops: build.query({
      queryFn: (_arg, { getState }, _options, request) => {
        const { province } = selectSettings(getState());
        return request({ url: '/crops', params: { province } });
      },
      keepUnusedDataFor: Infinity,
      extraOptions: KEPT_OFFLINE_FOR_ALL,
    }),
    // The longest range is a few hundred bytes and holds the others, which then open at once and offline.
    priceHistory: build.query({
      query: ({ cropId, ...seriesOrProvince }) => ({
        url: `/crops/${encodeURIComponent(cropId)}/prices`,
        params: { ...seriesOrProvince, range: '5Y' },
      }),
      extraOptions: KEPT_OFFLINE_FOR_ALL,
    }),
    watches: build.query({
      query: () => '/me/watches',
      providesTags: ['Watch'],
      extraOptions: KEPT_OFFLINE,
    }),
    watchCrop: build.mutation({
      query: ({ cropId, ...data }) => ({
        url: watchUrl(cropId),
        method: 'PUT',
        data,
      }),
      invalidatesTags: ['Watch'],
    }),
    unwatchCrop: build.mutation({
      query: cropId => ({ url: watchUrl(cropId), method: 'DELETE' }),
      invalidatesTags: ['Watch'],
    }),
  }),
});
