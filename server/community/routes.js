export const communityRoutes = async () => {};
