import { roundPosition } from '@feria/domain/positions';
import { MINUTE } from '@feria/domain/time';

const PERMISSION_DENIED = 1;
const OPTIONS = {
  enableHighAccuracy: false,
  maximumAge: 10 * MINUTE,
  timeout: 20_000,
};

/** Asks a phone's or a browser's geolocation for a position, and rounds it to about a kilometre. */
export const readPosition = geolocation =>
  new Promise(resolve => {
    // A browser's own timeout waits for its prompt, which may never be answered.
    const deadline = setTimeout(() => fail({}), OPTIONS.timeout + 1000);
    const answer = result => {
      clearTimeout(deadline);
      resolve(result);
    };
    const fail = ({ code }) =>
      answer({
        failure: code === PERMISSION_DENIED ? 'denied' : 'unavailable',
      });
    const succeed = ({ coords }) =>
      answer(roundPosition({ lat: coords.latitude, lng: coords.longitude }));
    geolocation.getCurrentPosition(succeed, fail, OPTIONS);
  });
