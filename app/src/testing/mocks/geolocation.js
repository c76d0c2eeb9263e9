import { device, prompt } from '../device';

const DENIED = { code: 1 };
const TIMED_OUT = { code: 3 };

let skipsPrompt = false;

export default {
  setRNConfiguration: ({ skipPermissionRequests }) => {
    skipsPrompt = skipPermissionRequests;
  },
  getCurrentPosition: (succeed, fail) => {
    if (device.locationPermission === 'unasked' && !skipsPrompt)
      device.locationPermission = prompt('location');
    if (device.locationPermission === 'denied') return fail(DENIED);
    return device.locationPermission === 'granted' && device.position
      ? succeed({ coords: device.position })
      : fail(TIMED_OUT);
  },
};
