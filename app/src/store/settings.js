import { createSlice } from '@reduxjs/toolkit';

/** What this phone remembers for whoever holds it, guests included. `province` is the one whose prices come first. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { language: 'es', theme: 'system', province: null },
  reducers: {
    settingsChanged: (settings, { payload }) => ({ ...settings, ...payload }),
  },
  selectors: { selectSettings: settings => settings },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
