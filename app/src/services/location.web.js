import { readPosition } from './readPosition';

// A page served over plain HTTP has no `permissions`.
export const hasLocationPermission = async () =>
  (await navigator.permissions?.query({ name: 'geolocation' }))?.state ===
  'granted';

export const requestPosition = () => readPosition(navigator.geolocation);

/** A page cannot open the browser's settings. */
export const openSystemSettings = async () => false;
