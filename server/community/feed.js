import { accountByUsername } from '../accounts/queries.js';
import { found } from '../platform/errors.js';
import { listFollowedNews, listPosts } from './feedQueries.js';
import { mergedPage } from './mergedPage.js';
import { presentPost } from './posts.js';

const postSource = (db, filter, list = listPosts) => ({
  load: range => list(db, { ...filter, ...range }),
  present: row => presentPost(row, filter),
});

const newsSource = (db, filter) => postSource(db, { ...filter, only: 'news' });

// A crop's news comes before everything else about it.
const postSources = (db, filter) =>
  filter.cropId
    ? [
        { ...newsSource(db, filter), isPinned: true },
        postSource(db, { ...filter, only: 'other' }),
      ]
    : [postSource(db, filter)];

const SOURCES_BY_TAB = {
  all: (db, filter) => [...postSources(db, filter)],
  orders: (db, filter) => [],
  posts: postSources,
  news: (db, filter) => [newsSource(db, filter)],
};

export const readFeed = async ({ db, clock }, viewer, query) => {
  const { tab, cropId, author } = query;
  const authorId =
    author && found(await accountByUsername(db, author.toLowerCase())).id;
  const filter = { viewer, cropId, authorId, now: clock.now() };
  return mergedPage(SOURCES_BY_TAB[tab](db, filter), query);
};

export const readFollowedNews = ({ db, clock }, viewer, query) =>
  mergedPage(
    [postSource(db, { viewer, now: clock.now() }, listFollowedNews)],
    query,
  );
