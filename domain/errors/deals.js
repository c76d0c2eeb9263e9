export const dealErrors = {};
