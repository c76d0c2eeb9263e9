import { navigationRef } from './navigationRef';

let interrupted = null;

/** Opens Sign-in (or Register) over the current screen. `action` is what she was about to do. */
export const askToSignIn = (action, screen = 'SignIn') => {
  interrupted = action;
  navigationRef.navigate(screen);
};

/** Closes Sign-in or Register, and carries on with what she was about to do. */
export const finishSignIn = () => {
  const action = interrupted;
  interrupted = null;
  navigationRef.goBack();
  action?.();
};
