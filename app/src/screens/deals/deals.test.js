import { DAY } from '@feria/domain/time';
import { screen, waitFor } from '@testing-library/react-native';
import {
  answer,
  commentOn,
  confirmedDeal,
  pendingDeal,
  statusOf,
} from '../../../../server/testing/deals';
import { postOrder } from '../../../../server/testing/orders';
import { openApp, press } from '../../testing/app';
import { device } from '../../testing/device';
import { withServer } from '../../testing/server';

const server = withServer();

const traders = (...names) => Promise.all(names.map(server.signUp));
const scoreOf = async user =>
  (await server.guest.get(`/users/${user.username}`)).body.trustScore;
const see = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

test('acceptance check 6: completion confirmed', async () => {
  const [rosa, luis] = await traders('rosa', 'luis');
  const order = await postOrder(rosa);
  await commentOn(luis, order);

  await openApp({ link: `anuncio/${order.id}`, user: rosa });
  await press('Marcar completado');
  await press(/Comentó: ahora/);
  await press('Pedir confirmación');
  await see('Falta que luis confirme.');

  await openApp({ link: 'panel', user: luis });
  await press('Confirmar');
  await press('Sí, confirmar');
  await see('Este trato sumó 8 puntos a cada uno.');
  expect(screen.getAllByText('de 10 a 18')).toHaveLength(2);
  expect(await statusOf(rosa, order)).toBe('completed');
  expect([await scoreOf(rosa), await scoreOf(luis)]).toEqual([18, 18]);

  device.fateOf = ({ path }) => path === '/users/luis' && 'dropped';
  await press('Volver');
  await press('Perfil', 'tab');
  await see('18');
});

test('acceptance check 7: completion declined', async () => {
  const [ana, beto] = await traders('ana', 'beto');
  const { order, deal } = await pendingDeal(ana, beto);
  await openApp({ link: `trato/${deal.id}`, user: beto });
  await press('Rechazar');
  await press('No hubo trato');
  await see(/No cambió para ninguno de los dos/);
  expect(screen.queryByRole('button', { name: 'Confirmar' })).toBeNull();
  expect(await statusOf(ana, order)).toBe('open');
  expect([await scoreOf(ana), await scoreOf(beto)]).toEqual([10, 10]);
});

test('the owner sends a ready message with the deal’s link, and can withdraw', async () => {
  const [eva, juan] = await traders('eva', 'juan');
  const { order, deal } = await pendingDeal(eva, juan);
  await openApp({ link: `trato/${deal.id}`, user: eva });
  await press('Enviar recordatorio');
  expect(device.sharedTexts).toEqual([
    expect.stringMatching(
      `^Hola, juan.*«${order.title}».*/app/trato/${deal.id}$`,
    ),
  ]);

  await press('Retirar la solicitud');
  await press('Sí, retirar');
  await see('Retiraste tu solicitud a juan.');
  expect(await statusOf(eva, order)).toBe('open');
});

test('an answer that comes too late is refused, and the screen shows why', async () => {
  const [lola, raul] = await traders('lola', 'raul');
  const { deal } = await pendingDeal(lola, raul);
  await openApp({ link: `trato/${deal.id}`, user: raul });
  await press('Confirmar');
  await answer(lola, deal, 'withdraw');
  await press('Sí, confirmar');
  await see('Este trato ya no está esperando respuesta.');
  await see('lola retiró su solicitud.');
});

test('with nobody to pick, the owner is told why and can close the order', async () => {
  const [sara] = await traders('sara');
  const order = await postOrder(sara);
  await openApp({ link: `anuncio/${order.id}/completar`, user: sara });
  await see(/Nadie ha comentado este anuncio/);
  await press('Cerrar anuncio');
  await press('Sí, cerrar');
  await waitFor(async () => expect(await statusOf(sara, order)).toBe('closed'));
});

test('the Dashboard lists my orders by status', async () => {
  const [nora, ivan] = await traders('nora', 'ivan');
  await confirmedDeal(nora, ivan);
  await postOrder(nora, { title: 'Cacao de esta semana' });
  await openApp({ link: 'panel', user: nora });
  await see('Vence en 60 días');
  await press('Completados');
  await see('Completado');
  expect(screen.queryByText('Cacao de esta semana')).toBeNull();
  await press('Cerrados');
  await see('No tienes anuncios en este estado.');
});

test('a deal opens from the Dashboard without waiting for the server', async () => {
  const [rita, saul] = await traders('rita', 'saul');
  const { order } = await pendingDeal(rita, saul);
  await openApp({ link: 'panel', user: saul });
  await see('Tratos por confirmar');
  device.fateOf = () => 'dropped';
  await press(/rita dice que hizo este trato/);
  await see('Publicó el anuncio');
  await see(order.title);
});

test('a penalty shows in the sum, and a sum below zero is explained', async () => {
  const [omar, tere] = await traders('omar', 'tere');
  const moderator = await server.signUpModerator('moderadora');
  const report = await tere.post('/reports', {
    targetType: 'user',
    targetId: omar.id,
    reason: 'No pagó',
  });
  await moderator.post(`/admin/reports/${report.body.id}/resolve`, {
    outcome: 'upheld',
  });
  await openApp({ link: 'usuario/omar' });
  await see('1 denuncia confirmada');
  await see('La suma da −5, pero el puntaje va de 0 a 100.');
  expect(screen.queryByText('Cómo subir tu confianza')).toBeNull();
});

test('after seven days of silence the deal says that time ran out', async () => {
  const [alba, hugo] = await traders('alba', 'hugo');
  const { deal } = await pendingDeal(alba, hugo);
  await server.advance(7 * DAY);
  await openApp({ link: `trato/${deal.id}`, user: alba });
  await see('hugo no respondió en 7 días.');
  await see('Abierto');
});

test('a confirmed deal shows its owner that the order was hidden', async () => {
  const [owner, partner] = await traders('oculta', 'socio');
  const deal = await confirmedDeal(owner, partner);
  const moderator = await server.signUpModerator('vigia');
  await moderator.put(`/admin/orders/${deal.orderId}/hidden`);

  await openApp({ link: `trato/${deal.id}`, user: owner });
  await see('Oculto');
});
