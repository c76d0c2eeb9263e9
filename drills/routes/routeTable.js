import { PASSWORD } from '../../server/testing/client.js';
import { CACAO_ORDER } from '../../server/testing/orders.js';

export const ROLES = ['guest', 'user', 'partner', 'owner', 'moderator'];

const statuses = (others, exceptions) => ({
  ...Object.fromEntries(ROLES.map(role => [role, others])),
  ...exceptions,
});
const anyone = (status = 200) => statuses(status);
const signedIn = (status, exceptions) =>
  statuses(status, { guest: 401, ...exceptions });
const only = (role, status) => signedIn(403, { [role]: status });

const NEAR = 'lat=-1.234567&lng=-79.345678&radiusKm=90';

/**
 * For each route of the OpenAPI document: the status that each role gets, and a good request. `at` fills the path's
 * parameter, and each of `queries` is a request of its own.
 */
// prettier-ignore
export const routeTable = ({ order, post, comment, deal, partner, ...scene }) => {
  const [ana, cacao] = [{ at: scene.owner.username }, { at: order.cropId }];
  const [herOrder, herPost, herComment, herDeal] = [order, post, comment, deal].map(({ id }) => ({ at: id }));
  const target = { targetType: 'order', targetId: order.id };
  const photos = [scene.photo.url];
  const email = 'nueva@example.com';

  return {
    'GET /health': [anyone()],
    'GET /.well-known/assetlinks.json': [anyone()],
    'GET /.well-known/apple-app-site-association': [anyone()],

    'POST /auth/register': [anyone(201), { body: { email, password: PASSWORD, username: 'nueva', roles: ['buyer'] } }],
    'POST /auth/login': [anyone(), { body: { email: 'carla@example.com', password: PASSWORD } }],
    'GET /support': [anyone()],
    'POST /auth/logout': [signedIn(204)],
    'GET /me': [signedIn(200)],
    'PATCH /me': [signedIn(200), { body: { displayName: 'Finca Nueva', province: '12' } }],
    'POST /me/press-request': [signedIn(200, { owner: 409 })],
    'PUT /me/password': [signedIn(204), { body: { currentPassword: PASSWORD, newPassword: `${PASSWORD} y nueva` } }],
    'POST /me/deletion': [signedIn(204), { body: { password: PASSWORD } }],
    'GET /users/{username}': [anyone(), ana],

    'GET /crops': [anyone(), { queries: ['province=12'] }],
    'GET /crops/{id}/prices': [anyone(), cacao],
    'PUT /crops/{id}/watch': [signedIn(200), { ...cacao, body: { alertPct: 10 } }],
    'DELETE /crops/{id}/watch': [signedIn(204), cacao],
    'GET /me/watches': [signedIn(200)],

    'POST /media': [signedIn(201), { body: scene.upload }],
    'GET /media/{file}': [anyone(), { at: scene.photo.url.split('/').at(-1) }],

    'GET /orders': [anyone(), { queries: ['', `sort=nearest&${NEAR}`, 'q=cacao&minKg=100', 'owner=ana'] }],
    'GET /orders/map': [anyone(), { queries: ['', NEAR] }],
    'POST /orders': [signedIn(201), { body: { ...CACAO_ORDER, geo: { lat: -1.03, lng: -79.46 } } }],
    'GET /orders/{id}': [anyone(), herOrder],
    'PATCH /orders/{id}': [only('owner', 200), { ...herOrder, body: { price: 1, photos } }],
    'DELETE /orders/{id}': [only('owner', 204), herOrder],
    'POST /orders/{id}/close': [only('owner', 200), herOrder],
    'POST /orders/{id}/contact': [signedIn(200), herOrder],

    'GET /orders/{id}/candidates': [only('owner', 200), herOrder],
    'POST /orders/{id}/completions': [only('owner', 201), { ...herOrder, body: { counterpartyId: partner.id } }],
    'POST /completions/{id}/confirm': [only('partner', 200), herDeal],
    'POST /completions/{id}/decline': [only('partner', 200), herDeal],
    'POST /completions/{id}/withdraw': [only('owner', 200), herDeal],
    'GET /completions/{id}': [signedIn(403, { owner: 200, partner: 200 }), herDeal],
    'GET /completions': [signedIn(200)],
    'GET /users/{username}/completions': [anyone(), ana],

    'GET /feed': [anyone(), { queries: ['', 'tab=orders', 'tab=posts', 'tab=news', `tab=posts&cropId=${order.cropId}`] }],
    'GET /feed/following': [signedIn(200)],
    'GET /users/{username}/posts': [anyone(), ana],
    'POST /posts': [signedIn(201), { body: { text: 'Llueve en Quevedo' } }],
    'GET /posts/{id}': [anyone(), herPost],
    'DELETE /posts/{id}': [only('owner', 204), herPost],
    'PUT /posts/{id}/like': [signedIn(200), herPost],
    'DELETE /posts/{id}/like': [signedIn(200), herPost],
    'GET /comments': [anyone(), { queries: [String(new URLSearchParams(target))] }],
    'POST /comments': [signedIn(201), { body: { ...target, text: '¿Sigue disponible?' } }],
    'DELETE /comments/{id}': [only('owner', 204), herComment],
    'PUT /users/{username}/follow': [signedIn(200, { owner: 400 }), ana],
    'DELETE /users/{username}/follow': [signedIn(200, { owner: 400 }), ana],

    'POST /reports': [signedIn(201, { owner: 403 }), { body: { targetType: 'comment', targetId: comment.id, reason: 'Insulta' } }],
    'GET /admin/queue': [only('moderator', 200)],
    'GET /admin/actions': [only('moderator', 200)],
    'POST /admin/reports/{id}/resolve': [only('moderator', 200), { at: scene.openReport.id, body: { outcome: 'upheld', hide: true } }],
    'POST /admin/reports/{id}/reverse': [only('moderator', 200), { at: scene.upheldReport.id }],
    'PUT /admin/orders/{id}/hidden': [only('moderator', 204), herOrder],
    'DELETE /admin/orders/{id}/hidden': [only('moderator', 204), { at: scene.hiddenOrder.id }],
    'PUT /admin/posts/{id}/hidden': [only('moderator', 204), herPost],
    'DELETE /admin/posts/{id}/hidden': [only('moderator', 204), herPost],
    'PUT /admin/comments/{id}/hidden': [only('moderator', 204), herComment],
    'DELETE /admin/comments/{id}/hidden': [only('moderator', 204), herComment],
    'PUT /admin/users/{username}/press': [only('moderator', 204), { at: scene.user.username }],
    'DELETE /admin/users/{username}/press': [only('moderator', 204), ana],
    'DELETE /admin/users/{username}/press-request': [only('moderator', 204), { at: scene.user.username }],
    'POST /admin/deletions/{id}/approve': [only('moderator', 204), { at: scene.leaver.id }],

    'GET /notifications': [signedIn(200)],
    'POST /notifications/read': [signedIn(200), { body: {} }],
    'POST /notifications/{id}/read': [signedIn(404, { owner: 200 }), { at: scene.notification.id }],
  };
};
