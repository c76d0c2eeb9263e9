export const addPriceCommands = () => {};
