export const serverOrigin = () => window.location.origin;
