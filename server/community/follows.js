export { countFollows as followSummary } from './followQueries.js';
