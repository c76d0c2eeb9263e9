export const mediaRoutes = async () => {};
