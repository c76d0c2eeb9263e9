import { createSlice } from '@reduxjs/toolkit';

const GUEST = { token: null, user: null, hasExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: GUEST,
  reducers: {
    signedIn: (_session, { payload: { token, user } }) => ({
      ...GUEST,
      token,
      user,
    }),
    userUpdated: (session, { payload: user }) =>
      session.token ? { ...session, user } : session,
    signedOut: (_session, { payload }) => ({
      ...GUEST,
      hasExpired: payload?.hasExpired ?? false,
    }),
  },
  selectors: {
    selectToken: session => session.token,
    selectUser: session => session.user,
    selectHasExpired: session => session.hasExpired,
  },
});

export const { signedIn, signedOut, userUpdated } = sessionSlice.actions;
export const { selectHasExpired, selectToken, selectUser } =
  sessionSlice.selectors;
