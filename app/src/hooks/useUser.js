import { useCallback } from 'react';
import { useSelector, useStore } from 'react-redux';
import { askToSignIn } from '../navigation/signIn';
import { selectUser } from '../store/session';

/** The signed-in user, or null for a guest. */
export const useUser = () => useSelector(selectUser);

/** Returns `asUser(action)`, which runs the action now or, for a guest, after she has signed in. */
export const useAsUser = () => {
  const store = useStore();
  return useCallback(
    action => (selectUser(store.getState()) ? action() : askToSignIn(action)),
    [store],
  );
};
