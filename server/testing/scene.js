import { PASSWORD } from './client.js';
import { commentOn, pendingDeal, succeeded } from './deals.js';
import { postOrder } from './orders.js';
import { picture, sendFile } from './photos.js';

/** What the scene's owner entrusts to the server. No other value in the scene holds any of these. */
export const SECRETS = {
  orderPhone: '0987650001',
  profilePhone: '0987650002',
  typedPhone: '0987650003',
  position: { lat: -1.028637, lng: -79.463529 },
  camera: 'Cámara de la finca Esperanza',
};

export const photoWithMetadata = () =>
  picture()
    .withExif({
      IFD0: { Make: SECRETS.camera },
      IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '1/1 1/1 4309/100' },
    })
    .jpeg()
    .toBuffer();

const CALL_ME = `Llama al ${SECRETS.typedPhone}`;

const addContent = async ({ owner, partner }) => {
  const photo = await succeeded(sendFile(owner, await photoWithMetadata()));
  const photos = [photo.url];
  const profile = { phone: SECRETS.profilePhone, avatarUrl: photo.url };
  await succeeded(owner.patch('/me', profile));
  const order = await postOrder(owner, {
    title: `Cacao. ${CALL_ME}`,
    description: CALL_ME,
    contactPhone: SECRETS.orderPhone,
    geo: SECRETS.position,
    photos,
  });
  const news = { text: CALL_ME, photos, cropId: order.cropId, isNews: true };
  const post = await succeeded(owner.post('/posts', news));
  const reply = { targetType: 'order', targetId: order.id, text: CALL_ME };
  await commentOn(partner, order);
  const comment = await succeeded(owner.post('/comments', reply));
  return { photo, order, post, comment };
};

const addDealings = async ({ owner, partner }, { order, post }) => {
  await succeeded(partner.post(`/orders/${order.id}/contact`));
  await succeeded(partner.put(`/posts/${post.id}/like`));
  await succeeded(partner.put(`/users/${owner.username}/follow`));
  await succeeded(owner.put(`/crops/${order.cropId}/watch`, { alertPct: 7.5 }));
  const done = await pendingDeal(owner, partner);
  await succeeded(partner.post(`/completions/${done.deal.id}/confirm`));
  const { deal } = await pendingDeal(owner, partner);
  const [notification] = (await succeeded(owner.get('/notifications'))).items;
  return { deal, notification };
};

const addModeration = async (cast, { order, post }) => {
  const { owner, partner, user, moderator, leaver } = cast;
  const report = (targetType, { id }) =>
    succeeded(
      partner.post('/reports', { targetType, targetId: id, reason: 'Estafa' }),
    );
  const upheldReport = await report('post', post);
  await succeeded(
    moderator.post(`/admin/reports/${upheldReport.id}/resolve`, {
      outcome: 'upheld',
      hide: false,
    }),
  );
  const hiddenOrder = await postOrder(owner);
  await succeeded(moderator.put(`/admin/orders/${hiddenOrder.id}/hidden`));
  await succeeded(user.post('/me/press-request'));
  await succeeded(leaver.post('/me/deletion', { password: PASSWORD }));
  return {
    upheldReport,
    hiddenOrder,
    openReport: await report('order', order),
  };
};

/** Gives a test server one of everything. It is all `owner`'s; `partner` deals with her, and `user` is a stranger. */
export const setScene = async server => {
  const cast = {
    guest: server.guest,
    owner: await server.signUpPress('ana'),
    partner: await server.signUp('beto'),
    user: await server.signUp('carla'),
    moderator: await server.signUpModerator('moda'),
    leaver: await server.signUp('luis'),
  };
  const content = await addContent(cast);
  return {
    ...cast,
    ...content,
    ...(await addDealings(cast, content)),
    ...(await addModeration(cast, content)),
  };
};
