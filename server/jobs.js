import { accountJobs } from './accounts/jobs.js';
import { dealJobs } from './deals/jobs.js';
import { mediaJobs } from './media/jobs.js';
import { notificationJobs } from './notifications/jobs.js';
import { orderJobs } from './orders/jobs.js';
import { signalSweeper } from './platform/database/signalTable.js';
import { sweepIdempotencyKeys } from './platform/idempotency.js';
import { sweepCounters } from './platform/limits.js';
import { priceJobs } from './prices/jobs.js';

// Deals come before orders: a request that has timed out reopens its order, which may then expire.
export const JOBS = [
  ...dealJobs,
  ...orderJobs,
  ...accountJobs,
  ...mediaJobs,
  ...notificationJobs,
  sweepCounters,
  sweepIdempotencyKeys,
  signalSweeper(),
  ...priceJobs,
];
