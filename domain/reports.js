import { characterCount } from './text.js';

export const REPORT_LIMITS = { characters: 500, perDay: 30 };

/** What a moderator can hide. A profile can be reported, but not hidden. */
export const HIDEABLE_TYPES = ['order', 'post', 'comment'];
export const REPORTABLE_TYPES = [...HIDEABLE_TYPES, 'user'];

export const validateReport = ({ reason }) => {
  const length = characterCount(reason.trim());
  if (length === 0) return { reason: 'reason_required' };
  return length > REPORT_LIMITS.characters ? { reason: 'reason_too_long' } : {};
};
