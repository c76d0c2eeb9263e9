// A query that starts with no data shows its last answer from the phone's storage while the server is asked.
import { createAction, createNextState } from '@reduxjs/toolkit';
import { createAnswerShelf } from './answerShelf';
import { api } from './api';
import { selectUser, signedOut } from './session';

const answerRestored = createAction('offlineCache/answerRestored');

/** Drops every loaded and kept answer. */
export const answersDistrusted = createAction('offlineCache/answersDistrusted');

/** Dispatching it gives a promise, which resolves when the query last started shows its kept answer. */
export const keptAnswersAwaited = createAction(
  'offlineCache/keptAnswersAwaited',
);

const QUERY = `${api.reducerPath}/executeQuery`;

const firstPageOf = data =>
  data?.pages
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;

// The viewer's position is never stored, and searches would crowd out what she returns to.
const isWorthKeeping = args => args?.lat === undefined && !args?.q;

const isWhole = answer =>
  Number.isFinite(answer?.loadedAt) &&
  typeof answer.data === 'object' &&
  answer.data !== null;

export const withRestoredAnswers = reducer => (state, action) =>
  answerRestored.match(action)
    ? createNextState(state, ({ queries }) => {
        const { cacheKey, data, loadedAt } = action.payload;
        const entry = queries[cacheKey];
        if (entry && entry.data === undefined)
          Object.assign(entry, { data, fulfilledTimeStamp: loadedAt });
      })
    : reducer(state, action);

export const offlineCache = ({ dispatch, getState }) => {
  const shelf = createAnswerShelf();
  const nameFor = (keptFor, cacheKey) =>
    `${keptFor === 'all' ? 'all' : (selectUser(getState())?.id ?? 'guest')}/${cacheKey}`;

  const restore = async ({ queryCacheKey: cacheKey }) => {
    if (getState()[api.reducerPath].queries[cacheKey]?.data !== undefined)
      return;
    const ownName = nameFor('user', cacheKey);
    const answers = await Promise.all([
      shelf.get(nameFor('all', cacheKey)),
      shelf.get(ownName),
    ]);
    const answer = answers.find(isWhole);
    if (answer && ownName === nameFor('user', cacheKey))
      dispatch(answerRestored({ ...answer, cacheKey }));
  };

  const keep = ({
    payload,
    meta: { arg, baseQueryMeta, fulfilledTimeStamp },
  }) => {
    if (
      !baseQueryMeta?.keptFor ||
      arg.direction ||
      !isWorthKeeping(arg.originalArgs)
    )
      return;
    const answer = { data: firstPageOf(payload), loadedAt: fulfilledTimeStamp };
    shelf.put(nameFor(baseQueryMeta.keptFor, arg.queryCacheKey), answer);
  };

  const forget = ({ queryCacheKey }) => {
    const gone = nameFor('user', queryCacheKey);
    shelf.remove(name => name === gone);
  };

  let restoring = Promise.resolve();

  return next => action => {
    if (keptAnswersAwaited.match(action)) return restoring;
    const result = next(action);
    if (action.type === `${QUERY}/pending`)
      restoring = restore(action.meta.arg);
    if (action.type === `${QUERY}/fulfilled`) keep(action);
    if (action.type === `${QUERY}/rejected` && action.payload?.status === 404)
      forget(action.meta.arg);
    if (signedOut.match(action)) shelf.remove(name => !name.startsWith('all/'));
    if (answersDistrusted.match(action)) {
      shelf.remove(() => true);
      dispatch(api.util.resetApiState());
    }
    return result;
  };
};
