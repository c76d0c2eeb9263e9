export const orderJobs = [];
