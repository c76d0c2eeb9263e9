export const dealJobs = [];
