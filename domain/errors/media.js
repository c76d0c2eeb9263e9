export const mediaErrors = {};
