import { accountByUsername } from '../accounts/queries.js';
import { listOpenCards } from '../orders/cardQueries.js';
import { presentCard } from '../orders/cards.js';
import { found } from '../platform/errors.js';
import { listFollowedNews, listPosts } from './feedQueries.js';
import { mergedPage } from './mergedPage.js';
import { presentPost } from './posts.js';

const source = (list, present) => (db, filter) => ({
  load: range => list(db, { ...filter, ...range }),
  present: row => present(row, filter),
});

const orders = source(listOpenCards, (row, filter) => ({
  type: 'order',
  ...presentCard(row, filter),
}));
const posts = source(listPosts, presentPost);
const followedNews = source(listFollowedNews, presentPost);
const news = (db, filter) => posts(db, { ...filter, only: 'news' });

// A crop's news comes before everything else about it.
const postsAndNews = (db, filter) =>
  filter.cropId
    ? [
        { ...news(db, filter), isPinned: true },
        posts(db, { ...filter, only: 'other' }),
      ]
    : [posts(db, filter)];

const SOURCES_BY_TAB = {
  all: [postsAndNews, orders],
  orders: [orders],
  posts: [postsAndNews],
  news: [news],
};

const readSources = ({ db, clock }, sources, { cursor, limit, ...filter }) => {
  const now = clock.now();
  return mergedPage(
    sources.flatMap(open => open(db, { ...filter, now })),
    { cursor, limit },
  );
};

export const readFeed = (context, viewer, { tab, ...query }) =>
  readSources(context, SOURCES_BY_TAB[tab], { ...query, viewer });

export const readFollowedNews = (context, viewer, query) =>
  readSources(context, [followedNews], { ...query, viewer });

export const readPostsOf = async (context, viewer, { username, ...query }) => {
  const author = found(await accountByUsername(context.db, username));
  return readSources(context, [posts], {
    ...query,
    viewer,
    authorId: author.id,
  });
};
