import { lockAccount } from '../accounts/queries.js';
import {
  hideComment,
  hidePost,
  unhideComment,
  unhidePost,
} from '../community/lifecycle.js';
import { hideOrder, unhideOrder } from '../orders/lifecycle.js';
import { found } from '../platform/errors.js';
import { actAs } from './act.js';
import { lockItem, readItem } from './items.js';

const CHANGES = {
  order: { hide: hideOrder, unhide: unhideOrder },
  post: { hide: hidePost, unhide: unhidePost },
  comment: { hide: hideComment, unhide: unhideComment },
};

/** Hides or unhides a locked item, unless it is so already. Returns the item as it was, or null if it is gone. */
export const changeVisibility = async ({ tx, now, record }, target, action) => {
  const { targetType, targetId } = target;
  const item = await readItem(tx, target);
  if (item && item.isHidden !== (action === 'hide')) {
    const change = CHANGES[targetType][action];
    await change(tx, { [`${targetType}Id`]: targetId, now });
    await record(action, { targetType, targetId, authorId: item.authorId });
  }
  return item;
};

/** `action` is 'hide' or 'unhide'. */
export const setVisibility = (context, moderator, target, action) =>
  actAs(context, moderator, async act => {
    await lockItem(act.tx, target);
    const { authorId } = found(await changeVisibility(act, target, action));
    // What a leaving user published must stay out of sight. Only their comments remain.
    if (target.targetType !== 'comment')
      found(await lockAccount(act.tx, authorId));
  });
