export const accountRoutes = async () => {};
