export const dealRoutes = async () => {};
