export const authenticate = async () => null;
