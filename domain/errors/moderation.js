export const moderationErrors = {};
