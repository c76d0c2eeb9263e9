import { createSlice } from '@reduxjs/toolkit';
import { signedIn, signedOut } from './session';

const EMPTY = { ownerId: null, byKey: {}, lastContact: null };

/** Unsent forms, and the phone and canton of the last order. They outlast an expired session, but not a sign-out or another user's sign-in. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: EMPTY,
  reducers: {
    draftSaved: (drafts, { payload: { key, draft } }) => {
      drafts.byKey[key] = draft;
    },
    contactUsed: (drafts, { payload: { contactPhone, province, canton } }) => {
      drafts.lastContact = { contactPhone, province, canton };
    },
    draftDropped: (drafts, { payload: key }) => {
      delete drafts.byKey[key];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, (drafts, { payload: { user } }) =>
        drafts.ownerId === user.id ? drafts : { ...EMPTY, ownerId: user.id },
      )
      .addCase(signedOut, (drafts, { payload }) =>
        payload?.hasExpired ? drafts : EMPTY,
      ),
  selectors: {
    selectLastContact: drafts => drafts.lastContact,
    selectDraft: (drafts, key) => drafts.byKey[key],
    selectHasDrafts: drafts => Object.keys(drafts.byKey).length > 0,
  },
});

export const { contactUsed, draftDropped, draftSaved } = draftsSlice.actions;
export const { selectDraft, selectHasDrafts, selectLastContact } =
  draftsSlice.selectors;
