import { startTestServer } from './testServer.js';

/** A server with an author, two readers and a moderator, and short ways to report, resolve and look. */
export const startModeratedServer = async t => {
  const server = await startTestServer(t);
  const [ana, luis, rosa] = await Promise.all(
    ['ana', 'luis', 'rosa'].map(server.signUp),
  );
  const moderator = await server.signUpModerator('mod');
  const items = async url => (await moderator.get(url)).body.items;
  return {
    server,
    ana,
    luis,
    rosa,
    moderator,
    post: (await ana.post('/posts', { text: 'Vendo semilla mágica' })).body,
    report: (user, targetType, targetId, reason = 'Es una estafa') =>
      user.post('/reports', { targetType, targetId, reason }),
    resolve: ({ body }, outcome, hide) =>
      moderator.post(`/admin/reports/${body.id}/resolve`, { outcome, hide }),
    queue: () => items('/admin/queue'),
    history: (query = '') => items(`/admin/actions?${query}`),
    penalties: async () =>
      (await server.guest.get('/users/ana')).body.trust.upheldReports,
  };
};
