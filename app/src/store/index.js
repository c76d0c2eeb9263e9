import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { api } from './api';
import { connectionSlice } from './connection';
import { draftsSlice } from './drafts';
import { inboxSlice } from './inbox';
import { likesSlice } from './likes';
import { offlineCache, withRestoredAnswers } from './offlineCache';
import { positionSlice } from './position';
import { sessionSlice } from './session';
import { resumeSession, sessionEffects } from './sessionEffects';
import { settingsSlice } from './settings';

// A change to a stored shape raises its version and gives redux-persist a `migrate`.
const persisted = ({ name, reducer }, options) =>
  persistReducer(
    { key: name, version: 1, storage: AsyncStorage, timeout: 0, ...options },
    reducer,
  );

/** Resolves to the store once it holds what the phone remembers. */
export const openStore = async () => {
  const store = configureStore({
    reducer: {
      // The token is kept in the keychain alone.
      session: persisted(sessionSlice, { whitelist: ['user'] }),
      settings: persisted(settingsSlice),
      drafts: persisted(draftsSlice),
      inbox: persisted(inboxSlice),
      connection: connectionSlice.reducer,
      likes: likesSlice.reducer,
      position: positionSlice.reducer,
      [api.reducerPath]: withRestoredAnswers(api.reducer),
    },
    middleware: defaults =>
      defaults({ serializableCheck: false, immutableCheck: false }).concat(
        api.middleware,
        offlineCache,
        sessionEffects,
      ),
    devTools: false,
  });
  await new Promise(resolve => persistStore(store, null, resolve));
  await store.dispatch(resumeSession());
  return store;
};
