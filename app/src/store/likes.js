import { createSlice } from '@reduxjs/toolkit';
import { api } from './api';
import { signedOut } from './session';

// One at a time, so that a slow connection cannot swap a like and its undoing.
let lastSent = Promise.resolve();

const likesApi = api.injectEndpoints({
  endpoints: build => ({
    setLike: build.mutation({
      queryFn: ({ postId, isLiked }, _api, _options, send) =>
        (lastSent = lastSent.then(() =>
          send({
            url: `/posts/${postId}/like`,
            method: isLiked ? 'PUT' : 'DELETE',
          }),
        )),
    }),
  }),
});

export const { useSetLikeMutation } = likesApi;
const { setLike } = likesApi.endpoints;

const record = changeFor => (likes, action) => {
  const { postId, isLiked } = action.meta.arg.originalArgs;
  likes[postId] = { ...likes[postId], ...changeFor(isLiked) };
};

/** Her taps, by post. They are laid over whatever was loaded, so they show at once and no late answer undoes them. */
export const likesSlice = createSlice({
  name: 'likes',
  initialState: {},
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => ({}))
      .addMatcher(
        setLike.matchPending,
        record(tapped => ({ tapped })),
      )
      .addMatcher(
        setLike.matchFulfilled,
        record(saved => ({ saved })),
      )
      .addMatcher(
        setLike.matchRejected,
        record(() => ({ tapped: null })),
      ),
  selectors: {
    selectIsLiked: (likes, { id, isLiked }) =>
      likes[id]?.tapped ?? likes[id]?.saved ?? isLiked,
  },
});

export const { selectIsLiked } = likesSlice.selectors;
