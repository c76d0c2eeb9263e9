import { round } from './format.js';

const ALERT_PCT = { min: 0.1, max: 1000 };

/** A watch with no percentage only shows on the Dashboard. */
export const validateWatch = ({ alertPct = null }) =>
  alertPct === null || (alertPct >= ALERT_PCT.min && alertPct <= ALERT_PCT.max)
    ? {}
    : { alertPct: 'alert_pct_range' };

/** Rounded first, since $20 to $22 is 10% on paper and a hair under it in binary. */
export const reachesAlert = (change, alertPct) =>
  change !== null && Math.abs(round(change, 6)) >= alertPct;
