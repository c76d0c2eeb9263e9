export const orderRoutes = async () => {};
