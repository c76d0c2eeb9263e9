export const priceRoutes = async () => {};
