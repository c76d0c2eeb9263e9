export const moderationRoutes = async () => {};
