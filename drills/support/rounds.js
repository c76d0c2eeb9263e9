/** How many times a drill repeats: `npm run drill` sets 20, and `npm test` runs the quick form. */
export const ROUNDS = Number(process.env.DRILL_ROUNDS ?? 2);

export const SEED = Number(process.env.DRILL_SEED ?? 593);
