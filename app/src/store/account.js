import { api, KEPT_OFFLINE, whenSaved } from './api';
import { request } from './request';
import { selectUser, signedOut, userUpdated } from './session';

const sending = (method, url) => data => ({ method, url, data });

const storeUser = whenSaved(user => (dispatch, getState) => {
  // A slow answer can arrive after someone else has signed in.
  if (user.id === selectUser(getState())?.id) dispatch(userUpdated(user));
});

// A name and a photo also show beside all that she has posted.
const outdatedBy = (user, _error, changes) =>
  user && ('username' in changes || 'avatarUrl' in changes)
    ? ['Profile', 'Order', 'Post', 'Comment']
    : [];

export const {
  useChangePasswordMutation,
  useEditAccountMutation,
  useLazySupportQuery,
  useMeQuery,
  useProfileQuery,
  useRegisterMutation,
  useRequestDeletionMutation,
  useRequestPressBadgeMutation,
  useSignInMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    register: build.mutation({ query: sending('POST', '/auth/register') }),
    signIn: build.mutation({ query: sending('POST', '/auth/login') }),
    support: build.query({ query: () => '/support' }),
    me: build.query({
      query: () => '/me',
      onQueryStarted: storeUser,
      // A deal changes her score.
      providesTags: ['Deal'],
    }),
    editAccount: build.mutation({
      query: sending('PATCH', '/me'),
      onQueryStarted: storeUser,
      invalidatesTags: outdatedBy,
    }),
    requestPressBadge: build.mutation({
      query: sending('POST', '/me/press-request'),
      onQueryStarted: storeUser,
    }),
    changePassword: build.mutation({ query: sending('PUT', '/me/password') }),
    requestDeletion: build.mutation({ query: sending('POST', '/me/deletion') }),
    profile: build.query({
      query: username => `/users/${encodeURIComponent(username)}`,
      providesTags: (_profile, _error, username) => [
        { type: 'Profile', id: username },
      ],
      extraOptions: KEPT_OFFLINE,
    }),
  }),
});

/** The phone does not wait for the server, so this works with no signal. A mutation would be cancelled by it. */
export const signOut = () => (dispatch, getState) => {
  request({ method: 'POST', url: '/auth/logout' }, { dispatch, getState });
  dispatch(signedOut());
};
