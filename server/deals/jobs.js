import { timeOutRequests } from './timeouts.js';

export const dealJobs = [timeOutRequests];
