const UNIQUE = [
  '23505',
  'SQLITE_CONSTRAINT_UNIQUE',
  'SQLITE_CONSTRAINT_PRIMARYKEY',
];
const MISSING_PARENT = ['23503', 'SQLITE_CONSTRAINT_FOREIGNKEY'];

// PostgreSQL's classes 08 (connection), 53 (resources) and 57P (shutdown); SQLite's and the system's equivalents.
const OUTAGE_CODE =
  /^(08|53|57P|SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY)|ECONN|ENOSPC|EDQUOT|EFBIG|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH)/;
// The pg driver gives its own connection errors no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export const isUniqueViolation = error => UNIQUE.includes(error.code);

/** The row that a new row points to was deleted a moment before. */
export const isMissingParent = error => MISSING_PARENT.includes(error.code);

/** The disk or the database is out of reach: nothing is wrong with the request, and it may work later. */
export const isOutage = error =>
  OUTAGE_CODE.test(error.code) || OUTAGE_MESSAGE.test(error.message);
