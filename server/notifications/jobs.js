import { DAY } from '@feria/domain/time';
import { deleteReadBefore } from './queries.js';

const READ_KEPT_MS = 180 * DAY;

const sweepNotifications = ({ db, clock }) =>
  deleteReadBefore(db, clock.now() - READ_KEPT_MS);

export const notificationJobs = [sweepNotifications];
