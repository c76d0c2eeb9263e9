import { round } from '@feria/domain/format';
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
    // Play Services ignores the timeout option, and a browser does not count its prompt in it.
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
      answer({
        lat: round(coords.latitude, 2),
        lng: round(coords.longitude, 2),
      });
    geolocation.getCurrentPosition(succeed, fail, OPTIONS);
  });
