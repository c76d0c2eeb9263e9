import { reportError } from '../services/crashReports';
import { forgetPhotos } from '../services/photos';
import PushService from '../services/PushService';
import { clearToken, readToken, saveToken } from '../services/tokenStore';
import { api, TAGS } from './api';
import { selectUser, signedIn, signedOut } from './session';

/** Keeps the keychain and the loaded data in step with who is signed in. */
export const sessionEffects =
  ({ dispatch }) =>
  next =>
  action => {
    const result = next(action);
    if (signedIn.match(action) && !action.payload.isResumed) {
      saveToken(action.payload.token).catch(reportError);
      PushService.register().catch(reportError);
      dispatch(api.util.invalidateTags(TAGS));
    }
    if (signedOut.match(action)) {
      clearToken().catch(reportError);
      PushService.clear();
      // The drafts that hold these photos outlast an expired session.
      if (!action.payload?.hasExpired) forgetPhotos().catch(reportError);
      dispatch(api.util.resetApiState());
    }
    return result;
  };

/** At launch, joins the stored user with the keychain's token. It asks the server nothing, so it works offline. */
export const resumeSession = () => async (dispatch, getState) => {
  const token = await readToken();
  const user = selectUser(getState());
  if (token && user) dispatch(signedIn({ token, user, isResumed: true }));
  else if (token || user) dispatch(signedOut({ hasExpired: true }));
};
