export const loadStarterPrices = async () => {};
export const describePriceAge = async () => '';
