import { createSlice } from '@reduxjs/toolkit';
import { signedIn } from './session';

const DEFAULTS = { language: 'es', theme: 'system', province: null };

/** What this phone remembers for whoever holds it, guests included. `province` is the one whose prices come first. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULTS,
  reducers: {
    settingsChanged: (settings, { payload }) => ({ ...settings, ...payload }),
  },
  // Signing in brings the account's choices, except where she has made her own on this phone.
  extraReducers: builder =>
    builder.addCase(signedIn, (settings, { payload: { user, isResumed } }) => {
      if (isResumed) return;
      for (const [key, unchosen] of Object.entries(DEFAULTS))
        if (settings[key] === unchosen) settings[key] = user[key];
    }),
  selectors: { selectSettings: settings => settings },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
