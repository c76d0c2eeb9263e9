// An item is whatever can be reported: an order, a post, a comment or a profile.
import { findItemRow } from './queries.js';

/** One moderator at a time acts on an item. This is a named lock because the item's row may be gone. */
export const lockItem = (tx, { targetType, targetId }) =>
  tx.lock(`moderation:${targetType}:${targetId}`);

/** The item as it is now, in one shape for every type; null once it has been deleted. */
export const readItem = async (db, target) => {
  const row = await findItemRow(db, target);
  if (!row) return null;
  return {
    authorId: row.authorId,
    excerpt: [row.title, row.text].filter(Boolean).join('\n'),
    photos: row.avatarUrl ? [row.avatarUrl] : JSON.parse(row.photos ?? '[]'),
    isHidden: row.status === 'hidden',
    parent: row.parentId ? { type: row.parentType, id: row.parentId } : null,
  };
};
