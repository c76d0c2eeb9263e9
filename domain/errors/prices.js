export const priceErrors = {};
