import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { choose, openApp, press, type } from '../../testing/app';
import { device } from '../../testing/device';
import { withServer } from '../../testing/server';
import { PASSWORD } from '../../../../server/testing/client';

const server = withServer();

const publish = async (user, post) => (await user.post('/posts', post)).body;
const shown = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen();
const gone = text => waitFor(() => expect(screen.queryByText(text)).toBeNull());

const TEXT_FIELD = '¿Qué quieres contar?';

test('acceptance check 1: a guest picks News and sees only badged press posts', async () => {
  await publish(await server.signUpPress('diario'), {
    text: 'Sube el cacao',
    isNews: true,
  });
  await publish(await server.signUp('vecino'), { text: 'Llovió en Vinces' });
  await openApp();
  await shown('Llovió en Vinces');

  await press('Noticias');

  await gone('Llovió en Vinces');
  await shown('Sube el cacao');
  await shown('Prensa');
  expect(screen.queryByText(/sesión/i)).toBeNull();
});

test("acceptance check 10: a post linked to a crop appears on that crop's screen", async () => {
  await openApp({ user: await server.signUp('rosa') });
  await press('Crear');
  await press(/Una publicación/);
  await type(TEXT_FIELD, 'Así va mi papa');
  await choose('Cultivo', 'superchola', /^Papa superchola/);
  await press('Publicar');

  await press(/Ver precios y anuncios/);

  await shown('Noticias y publicaciones');
  await shown('Así va mi papa');
});

test('a post too long is refused in place, and its draft survives a restart', async () => {
  const user = await server.signUp('luis');
  await openApp({ link: 'nueva-publicacion', user });
  await type(TEXT_FIELD, 'a'.repeat(2001));
  await press('Publicar');
  await shown('Una publicación puede tener hasta 2.000 caracteres.');

  await openApp({ link: 'nueva-publicacion' });

  await shown('2.001 de 2.000 caracteres');
  expect((await user.get('/users/luis/posts')).body.items).toEqual([]);
});

test('a guest who likes a post signs in and finds it liked', async () => {
  const ana = await server.signUp('ana');
  const { id } = await publish(ana, { text: 'Buena cosecha' });
  await openApp({ link: `publicacion/${id}` });

  await press('Me gusta');
  await type('Correo', 'ana@example.com');
  await type('Contraseña', PASSWORD);
  await press('Entrar');

  expect(
    await screen.findByRole('checkbox', { name: '1 me gusta' }),
  ).toBeChecked();
  await waitFor(async () =>
    expect((await ana.get(`/posts/${id}`)).body.isLiked).toBe(true),
  );
});

test('a like shows at once, and is taken back with the reason when it is refused', async () => {
  const eva = await server.signUp('eva');
  const { id } = await publish(eva, { text: 'Por borrar' });
  await openApp({ link: `publicacion/${id}`, user: eva });
  await shown('Por borrar');
  await eva.delete(`/posts/${id}`);

  await press('Me gusta');

  expect(screen.getByRole('checkbox', { name: '1 me gusta' })).toBeChecked();
  await shown('Esto no existe o ya fue eliminado.');
  expect(screen.getByRole('checkbox', { name: 'Me gusta' })).not.toBeChecked();
});

test('a deleted post leaves the feed before it has reloaded', async () => {
  const user = await server.signUp('olga');
  await publish(user, { text: 'Se queda' });
  await publish(user, { text: 'Me equivoqué' });
  await openApp({ user });
  await press(/Me equivoqué/);
  await press('Eliminar la publicación');
  device.fateOf = ({ path }) => path === '/feed' && 'dropped';
  await press('Eliminar');
  await shown('Se queda');
  await gone('Me equivoqué');
});

test("a comment sent twice shows once, under its post and in the feed's count, until she deletes it", async () => {
  const user = await server.signUp('juan');
  await publish(user, { text: '¿Quién seca cacao?' });
  await openApp({ user });
  await press('¿Quién seca cacao?');
  await shown('Nadie ha comentado todavía.');
  await type('Tu comentario', 'Ya encontré');
  device.fateOf = ({ path }) => path === '/comments' && 'replyLost';
  await press('Enviar comentario');
  await shown(/^No pudimos conectarnos/);
  device.fateOf = () => null;
  await press('Enviar comentario');
  await shown('Comentarios · 1');
  expect(screen.getByLabelText('Tu comentario')).toHaveDisplayValue('');

  await press('Volver');
  await press('1 comentario');
  await press('Eliminar mi comentario');
  await press('Eliminar');

  await shown('Nadie ha comentado todavía.');
});

test('a follow shows at once, and is taken back if it fails', async () => {
  await server.signUp('vecina');
  await openApp({ link: 'usuario/vecina', user: await server.signUp('ines') });
  await shown(/0.seguidores/);
  device.fateOf = ({ method }) => method !== 'PUT' && 'dropped';
  await press('Seguir');
  await shown(/1.seguidor\b/);

  const button = name => screen.findByRole('button', { name, busy: false });
  fireEvent.press(await button('Dejar de seguir'));
  await shown(/^No pudimos conectarnos/);
  expect(await button('Dejar de seguir')).toBeOnTheScreen();
});

test('following a press account brings its news to the Dashboard', async () => {
  await publish(await server.signUpPress('radio'), {
    text: 'Abre la feria',
    isNews: true,
  });
  await openApp({ link: 'panel', user: await server.signUp('jose') });
  await shown(/^Aquí verás las noticias/);

  await press('Inicio');
  await press(/radio/);
  await press('Seguir');
  await press('Panel');

  await shown('Noticias de quienes sigues');
  await shown('Abre la feria');
});
