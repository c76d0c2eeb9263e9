export const addOperationCommands = () => {};
