import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../testing/testServer.js';

test('null stands for an absent field, in a post and in the verdict on it', async t => {
  const server = await startTestServer(t);
  const ana = await server.signUp('ana');
  const moderator = await server.signUpModerator('marta');
  const { body: post } = await ana.post('/posts', {
    text: 'Hola',
    photos: null,
    cropId: null,
    isNews: null,
  });
  assert.deepEqual([post.photos, post.isNews], [[], false]);
  const { body: report } = await moderator.post('/reports', {
    targetType: 'post',
    targetId: post.id,
    reason: 'Spam',
  });
  const { body } = await moderator.post(`/admin/reports/${report.id}/resolve`, {
    outcome: 'dismissed',
    hide: null,
  });
  assert.equal(body.status, 'resolved');
});
