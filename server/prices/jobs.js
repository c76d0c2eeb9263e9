export const priceJobs = [];
