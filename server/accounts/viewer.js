// What a viewer may see of what others wrote. A guest is a null viewer.
import { maskPhones } from '@feria/domain/phones';
import { sql } from '../platform/sql.js';

/** Hidden things are seen by their author and by moderators. `status` and `authorId` are columns. */
export const seenBy = (viewer, { status, authorId }) => {
  if (viewer?.isAdmin) return null;
  return viewer
    ? sql`(${status} <> 'hidden' OR ${authorId} = ${viewer.id})`
    : sql`${status} <> 'hidden'`;
};

export const textFor = (viewer, text) => (viewer ? text : maskPhones(text));
