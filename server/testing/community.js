// Steps that this folder's tests share.
import assert from 'node:assert/strict';
import { PASSWORD } from './client.js';

const create = async (user, path, fields) => {
  const { status, body } = await user.post(path, fields);
  assert.equal(status, 201, JSON.stringify(body));
  return body;
};

export const publish = (user, fields) =>
  create(user, '/posts', { text: 'Buena cosecha este año', ...fields });

export const comment = (user, post) =>
  create(user, '/comments', {
    targetType: 'post',
    targetId: post.id,
    text: 'Qué bueno',
  });

export const leave = user => user.post('/me/deletion', { password: PASSWORD });

export const trustOf = async user => (await user.get('/me')).body.trustScore;

export const notificationsOf = async user =>
  (await user.get('/notifications')).body.items.map(each => each.type);

/** Every item of a list whose URL already has a query. `between` runs before each further page. */
export const readPages = async (client, url, between) => {
  let { items, next } = (await client.get(url)).body;
  while (next) {
    await between?.();
    const { body } = await client.get(`${url}&cursor=${next}`);
    items = [...items, ...body.items];
    next = body.next;
  }
  return items;
};
