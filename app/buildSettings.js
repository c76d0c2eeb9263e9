/**
 * The environment's settings that the phone app's JavaScript reads. A phone has no
 * environment, so Babel writes their values into the bundle.
 */
module.exports = {
  FERIA_SERVER_URL: process.env.FERIA_SERVER_URL ?? '',
  FERIA_MAPS_KEY: process.env.FERIA_MAPS_KEY ?? '',
};
