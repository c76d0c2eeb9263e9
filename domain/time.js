export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// America/Guayaquil is five hours behind UTC all year.
const ECUADOR_OFFSET = -5 * HOUR;

const padded = (number, digits) => String(number).padStart(digits, '0');

// A page of a list holds forty instants on a few days, and toISOString is slow enough to be a tenth of its cost.
const isoDays = new Map();
const isoDay = day => {
  if (!isoDays.has(day)) {
    if (isoDays.size > 1000) isoDays.clear();
    isoDays.set(day, new Date(day * DAY).toISOString().split('T')[0]);
  }
  return isoDays.get(day);
};

/** An instant in milliseconds as ISO 8601; null stays null. */
export const toIso = ms => {
  if (ms === null) return null;
  const day = Math.floor(ms / DAY);
  const time = Math.floor(ms - day * DAY);
  const [hours, minutes, seconds] = [
    time / HOUR,
    (time % HOUR) / MINUTE,
    (time % MINUTE) / 1000,
  ].map(part => padded(Math.floor(part), 2));
  return `${isoDay(day)}T${hours}:${minutes}:${seconds}.${padded(time % 1000, 3)}Z`;
};

/** The calendar day in mainland Ecuador at an instant, as YYYY-MM-DD. */
export const ecuadorDate = ms => toIso(ms + ECUADOR_OFFSET).slice(0, 10);

/** YYYY-MM: what makes two prices the same period, even if one was dated before the month ended. */
export const monthOf = date => date.slice(0, 7);

/** The next midnight in mainland Ecuador, when daily quotas start again. */
export const endOfEcuadorDay = ms =>
  (Math.floor((ms + ECUADOR_OFFSET) / DAY) + 1) * DAY - ECUADOR_OFFSET;

/** Days until an instant, counting a started day as one; 0 once it has passed. */
export const daysLeft = (until, now) =>
  Math.max(0, Math.ceil((until - now) / DAY));

export const isCalendarDate = text =>
  /^\d{4}-\d{2}-\d{2}$/.test(text) &&
  !Number.isNaN(Date.parse(text)) &&
  toIso(Date.parse(text)).startsWith(text);
