import i18n from './i18n';
import { openStore } from './store';
import { loadCrops } from './store/crops';
import { keptAnswersAwaited } from './store/offlineCache';
import { selectSettings } from './store/settings';

/** Resolves to the store once the first frame can be drawn from what the phone holds, and need not be drawn again. */
export const launch = async () => {
  const store = await openStore();
  i18n.changeLanguage(selectSettings(store.getState()).language);
  // Whichever tab opens, prices load now, so that they are there when the signal is not.
  store.dispatch(loadCrops());
  await store.dispatch(keptAnswersAwaited());
  return store;
};
