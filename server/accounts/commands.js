export const addUserCommands = () => {};
