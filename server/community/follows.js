import { accountByUsername } from '../accounts/queries.js';
import { notify } from '../notifications/notify.js';
import { ApiError, found } from '../platform/errors.js';
import { countFollows, deleteFollow, insertFollow } from './followQueries.js';

export const setFollow = ({ db, clock }, user, { username, isFollowed }) =>
  db.transaction(async tx => {
    const { id: followeeId } = found(await accountByUsername(tx, username));
    if (followeeId === user.id) throw new ApiError(400, 'follow_self');
    const pair = { followerId: user.id, followeeId };
    if (!isFollowed) {
      await deleteFollow(tx, pair);
    } else if (await insertFollow(tx, pair)) {
      await notify(tx, {
        userId: followeeId,
        type: 'follow',
        refId: user.id,
        actorId: user.id,
        dedupeKey: user.id,
        now: clock.now(),
      });
    }
    const counts = await countFollows(tx, {
      userId: followeeId,
      viewerId: user.id,
    });
    return { ...pair, ...counts };
  });
