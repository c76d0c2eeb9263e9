import assert from 'node:assert/strict';
import { DAY } from '@feria/domain/time';
import { postOrder } from '../server/testing/orders.js';
import { PASSWORD } from '../server/testing/client.js';
import { uploadPhoto } from '../server/testing/photos.js';
import { importPrices } from '../server/testing/prices.js';
import { inspect } from './support/inspect.js';
import { press, see, story } from './support/story.js';

const TALL = { viewport: { width: 390, height: 1400 } };

const signUpAll = (server, ...names) => Promise.all(names.map(server.signUp));

const commentOn = (user, targetType, { id }, text = '¿Tiene transporte?') =>
  user.post('/comments', { targetType, targetId: id, text });

story(
  'notifications arrive live, count on the bell and open their subject',
  async ({ server, open }) => {
    const [rosa, luis] = await signUpAll(server, 'rosa', 'acopio_luis');
    const page = await open('avisos', { user: rosa, ...TALL });
    await see(page, 'Aún no tienes avisos');
    await inspect(page, 'notifications-empty');

    await postOrder(rosa, { title: 'Cacao de la cosecha pasada' });
    await luis.put('/users/rosa/follow');
    server.clock.advance(58 * DAY);
    await server.runJobs();
    await rosa.put('/crops/cacao-ccn51/watch', { alertPct: 1 });
    await importPrices(server.context, [
      { cropId: 'cacao-ccn51', month: '2026-12', price: 150, province: '12' },
    ]);
    await commentOn(luis, 'order', await postOrder(rosa));
    const his = await postOrder(luis);
    await commentOn(rosa, 'order', his);
    await luis.post(`/orders/${his.id}/completions`, {
      counterpartyId: rosa.id,
    });
    await see(page, 'acopio_luis dice que hizo un trato contigo');
    await see(page, 'Tu anuncio está por vencer');
    await see(page, '$150,00/quintal');

    await press(page, /empezó a seguirte/);
    await page.waitForURL('usuario/acopio_luis');
    await press(page, 'Volver');
    await inspect(page, 'notifications');

    await press(page, 'Precios', 'tab');
    await press(page, 'Avisos: 4 sin leer');
    await press(page, 'Marcar todos como leídos');
    await press(page, 'Volver');
    await page.getByRole('button', { name: 'Avisos', exact: true }).waitFor();
    assert.equal((await rosa.get('/notifications')).body.unreadCount, 0);
  },
);

story(
  'a report reaches a moderator, who upholds it and later takes that back',
  async ({ server, open }) => {
    const [ana, luis] = await signUpAll(server, 'finca_ana', 'luis');
    const order = await postOrder(ana, {
      description: 'Deposite la mitad por adelantado y le envío el camión.',
      photos: [(await uploadPhoto(ana)).url],
    });
    const standing = async () => [
      (await luis.get(`/orders/${order.id}`)).status,
      (await luis.get('/users/finca_ana')).body.trust.upheldReports,
    ];

    const form = await open(`denunciar/order/${order.id}`, { user: luis });
    await press(form, 'Enviar denuncia');
    await see(form, 'Cuéntanos qué pasa.');
    await press(form, 'Parece una estafa', 'radio');
    await form.getByLabel('Cuéntanos más').fill('Pide dinero antes de verlo');
    await inspect(form, 'report');
    await press(form, 'Enviar denuncia');
    await see(form, 'Un moderador revisará tu denuncia.');
    await form.goto('moderacion');
    await see(form, 'Solo para moderadores');

    const [diario, rosa] = await signUpAll(server, 'diario_agro', 'rosa');
    await diario.post('/me/press-request');
    await rosa.post('/me/deletion', { password: PASSWORD });
    const user = await server.signUpModerator('moderadora');
    const page = await open('moderacion', { user, ...TALL });
    await see(page, 'Parece una estafa: Pide dinero antes de verlo');
    await inspect(page, 'admin-queue');

    await press(page, 'Sancionar y ocultar');
    await see(page, 'finca_ana perderá 15 puntos');
    await press(page, 'Sí, sancionar y ocultar');
    await press(page, 'Dar insignia');
    await press(page, 'Sí, darla');
    await press(page, 'Eliminar sus datos');
    await press(page, 'Sí, eliminar');
    await see(page, 'No hay nada pendiente');
    assert.deepEqual(await standing(), [404, 1]);

    await press(page, 'Historial', 'tab');
    await see(page, 'Datos eliminados');
    await page.getByLabel('Buscar por usuario').fill('Finca_Ana');
    await page.getByText('Datos eliminados').waitFor({ state: 'hidden' });
    await page.setViewportSize({ width: 320, height: 1400 });
    await inspect(page, 'admin-history');
    await press(page, 'Revertir la sanción');
    await press(page, 'Sí, revertir');
    await see(page, 'Sanción revertida');
    await press(page, 'Volver a mostrar');
    await press(page, 'Sí, mostrar');
    await see(page, 'Se volvió a mostrar');
    assert.deepEqual(await standing(), [200, 0]);
  },
);

story(
  'a comment opens at the comments, and a deal that she has seen leaves the bell',
  async ({ server, open }) => {
    const [rosa, luis] = await signUpAll(server, 'rosa', 'acopio_luis');
    const order = await postOrder(rosa, {
      description: 'Bien seco.\n'.repeat(20),
    });
    await commentOn(luis, 'order', order);
    const his = await postOrder(luis);
    await commentOn(rosa, 'order', his);
    await luis.post(`/orders/${his.id}/completions`, {
      counterpartyId: rosa.id,
    });

    const page = await open('panel', { user: rosa });
    const markedRead = page.waitForResponse(/notifications\/\d+\/read/);
    await press(page, /dice que hizo este trato/);
    await markedRead;
    await press(page, 'Volver');
    await press(page, 'Avisos: 1 sin leer');
    await press(page, /comentó tu anuncio/);
    const comment = await page.getByText('¿Tiene transporte?').elementHandle();
    await page.waitForFunction(
      text => text.getBoundingClientRect().bottom < window.innerHeight,
      comment,
    );
  },
);
