import { DAY } from '@feria/domain/time';
import { act, screen, waitFor } from '@testing-library/react-native';
import { PASSWORD } from '../../../../server/testing/client';
import { openApp, press, type } from '../../testing/app';
import { device } from '../../testing/device';
import { withServer } from '../../testing/server';

const server = withServer({ SUPPORT_PHONE: '0990000001' });

const accountOf = async user => (await user.get('/me')).body;
const see = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen();
const storedAs = (user, fields) =>
  waitFor(async () => expect(await accountOf(user)).toMatchObject(fields));

test('acceptance check 11: changing to a taken username shows an error and changes nothing', async () => {
  const [rosa] = [await server.signUp('rosa'), await server.signUp('luis')];
  await openApp({ link: 'ajustes', user: rosa });
  await press(/Cambiar mi usuario/);
  await type('Nombre de usuario', 'Luis');
  await press('Guardar');
  await see('Ese nombre de usuario ya está en uso. Prueba con otro.');
  await see('Tu usuario actual es rosa');
  expect((await accountOf(rosa)).username).toBe('rosa');
});

test('a name with spaces and accents is offered back as a username', async () => {
  const user = await server.signUp('marlene');
  await openApp({ link: 'ajustes/usuario', user });
  await type('Nombre de usuario', 'Doña Marlene Chávez Vera');
  await press('dona_marlene_chavez');
  await press('Guardar');
  await storedAs(user, { username: 'dona_marlene_chavez' });
});

test('after a rename the form says when the next one is allowed', async () => {
  const user = await server.signUp('ana');
  await server.advance(365 * DAY);
  await openApp({ link: 'ajustes/usuario', user });
  await type('Nombre de usuario', 'finca_ana');
  await press('Guardar');
  await see('Tu nombre de usuario es finca_ana.');
  await openApp({ link: 'ajustes/usuario' });
  await see(/Podrás cambiarlo de nuevo el/);
  expect(screen.getByRole('button', { name: 'Guardar' })).toBeDisabled();
});

test("signing in brings the account's language, and keeps a theme chosen on this phone", async () => {
  const user = await server.signUp('marta');
  await user.patch('/me', { language: 'en', theme: 'light' });
  await openApp({ link: 'ajustes' });
  await press('Oscuro');
  await openApp({ link: 'entrar' });
  await type('Correo', 'Marta@example.com ');
  await type('Contraseña', PASSWORD);
  await press('Entrar');
  await see('No orders yet');
  expect(device.colorScheme).toBe('dark');
  await storedAs(user, { language: 'en', theme: 'dark' });
});

test('a forgotten password leads to a chat with the operator that names her email', async () => {
  await openApp({ link: 'entrar' });
  await type('Correo', 'olga@example.com');
  await press('¿Olvidaste tu contraseña?');
  await see(/Escribe al 099 000 0001/);
  await press('Escribir por WhatsApp');
  await waitFor(() =>
    expect(device.openedLinks).toEqual([
      expect.stringMatching(/phone=593990000001&text=.*olga%40example.com$/),
    ]),
  );
});

test('with no signal, a forgotten password is still explained', async () => {
  device.setOnline(false);
  await openApp({ link: 'entrar' });
  await press('¿Olvidaste tu contraseña?');
  await see(/Feria no envía correos/);
});

test('a wrong current password shows under its field, and she stays signed in', async () => {
  await openApp({ link: 'ajustes/clave', user: await server.signUp('pedro') });
  await type('Contraseña actual', 'no es esta');
  await type('Contraseña nueva', 'otra clave larga');
  await press('Guardar');
  await see('Esa no es tu contraseña actual.');
  expect(device.keychain).not.toEqual({});
});

test('her own profile shows her account, and her edit of it, without the profile loading', async () => {
  device.fateOf = ({ path }) => path === '/users/nelly' && 'dropped';
  await openApp({ link: 'perfil', user: await server.signUp('nelly') });
  await see('10');
  await press('Editar perfil');
  await type('Nombre', 'Finca La Nelly');
  await press('Guardar');
  await see('Finca La Nelly');
});

test('a notification switch is stored in the account', async () => {
  const user = await server.signUp('elena');
  await openApp({ link: 'ajustes/avisos', user });
  await press('Me gusta', 'switch');
  await storedAs(user, { mutedNotifications: ['likes'] });
  await press('Seguidores', 'switch');
  await storedAs(user, { mutedNotifications: ['likes', 'follows'] });
  expect(screen.getByRole('switch', { name: 'Me gusta' })).not.toBeChecked();
});

test('the location switch asks the system, and only when pressed', async () => {
  device.position = { latitude: -1.02, longitude: -79.46 };
  await openApp({ link: 'ajustes' });
  expect(device.prompts).toEqual([]);
  await press('Usar mi ubicación', 'switch');
  await screen.findByRole('switch', { checked: true });
  expect(device.prompts).toEqual(['location']);
});

test('signing out revokes the token', async () => {
  const user = await server.signUp('jorge');
  await openApp({ link: 'ajustes', user });
  await press(/Cerrar sesión/);
  await press('Sí, salir');
  await waitFor(async () => expect((await user.get('/me')).status).toBe(401));
});

test('signing out works offline, after a warning about drafts', async () => {
  await openApp({ link: 'ajustes', user: await server.signUp('lucia') });
  await press(/Editar perfil/);
  await type('Nombre', 'Finca a medio escribir');
  await press('Volver');
  act(() => device.setOnline(false));
  await press(/Cerrar sesión/);
  await see(/Tienes borradores sin enviar/);
  await press('Sí, salir');
  await press('Perfil', 'tab');
  await see('Únete a Feria');
  expect(device.keychain).toEqual({});
});
