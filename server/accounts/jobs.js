import { purgeOverdueAccounts } from './deletion.js';

export const accountJobs = [purgeOverdueAccounts];
