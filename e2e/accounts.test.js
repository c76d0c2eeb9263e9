import assert from 'node:assert/strict';
import { postOrder } from '../server/testing/orders.js';
import { PASSWORD } from '../server/testing/client.js';
import { picture } from '../server/testing/photos.js';
import { inspect } from './support/inspect.js';
import { fill, press, see, story } from './support/story.js';

story(
  'a guest who taps Follow registers, and comes back following',
  async ({ server, open }) => {
    const rosa = await server.signUp('finca_rosa');
    await rosa.patch('/me', { displayName: 'Finca La Rosa', province: '12' });
    await rosa.post('/posts', { text: 'Ya empezó la cosecha de cacao.' });
    await postOrder(rosa);

    const page = await open('usuario/finca_rosa');
    await see(page, 'Cacao seco de finca');
    await inspect(page, 'profile');
    await press(page, 'Seguir');
    await fill(page, 'Correo', 'luis@example.com');
    await fill(page, 'Contraseña', PASSWORD);
    await press(page, 'Entrar');
    await see(page, 'El correo o la contraseña no son correctos.');
    await inspect(page, 'sign-in');

    await press(page, 'Crear una cuenta');
    await fill(page, 'Nombre de usuario', 'finca_rosa');
    await fill(page, 'Correo', 'luis@example.com');
    await fill(page, 'Contraseña', PASSWORD);
    await press(page, 'Comprar', 'checkbox');
    await press(page, 'Crear mi cuenta');
    await see(page, 'ya está en uso');
    await inspect(page, 'register');
    await fill(page, 'Nombre de usuario', 'acopio_luis');
    await press(page, 'Crear mi cuenta');

    await see(page, /1\sseguidor/);
    await press(page, 'Publicaciones', 'tab');
    await see(page, 'Ya empezó la cosecha');
    await inspect(page, 'profile-posts');
    await press(page, 'Dejar de seguir');
    await see(page, /0\sseguidores/);
    await press(page, 'Denunciar este perfil');
    await page.waitForURL(`denunciar/user/${rosa.id}`);
  },
);

story('a guest has language, theme, location and About', async ({ open }) => {
  const page = await open('perfil', { locale: 'en-US' });
  await see(page, 'Únete a Feria');
  await inspect(page, 'guest-profile');
  await press(page, /Acerca de Feria/);
  await see(page, 'ninguna entidad del gobierno');
  await inspect(page, 'about');
  await press(page, 'Volver');

  await press(page, 'Use English');
  await press(page, 'Settings');
  await inspect(page, 'guest-settings');
  await press(page, 'Dark', 'radio');
  await press(page, 'Use my location', 'switch');
  await see(page, 'Feria does not have permission');
  await page.reload();
  await page.getByRole('radio', { name: 'Dark', checked: true }).waitFor();
});

story(
  'a user edits her profile and settings, and then leaves',
  async ({ server, open }) => {
    const rosa = await server.signUp('rosa');
    const page = await open('perfil', { user: rosa });
    await see(page, 'Cómo subir tu confianza');
    await press(page, 'Editar perfil');
    const chooser = page.waitForEvent('filechooser');
    await press(page, 'Galería');
    const buffer = await picture(300, 300).jpeg().toBuffer();
    await (
      await chooser
    ).setFiles({ name: 'yo.jpg', mimeType: 'image/jpeg', buffer });
    await page.getByRole('button', { name: 'Quitar la foto 1' }).waitFor();
    await fill(page, 'Nombre', 'Finca La Rosa');
    await fill(page, 'Celular', '099 000 0001');
    await page.getByLabel('Provincia').selectOption('12');
    await inspect(page, 'edit-profile');
    await press(page, 'Guardar');
    await see(page, /Los\sRíos · desde/);
    await inspect(page, 'my-profile');
    const { avatarUrl, phone } = (await rosa.get('/me')).body;
    assert.match(avatarUrl, /^\/media\//);
    assert.equal(phone, '+593990000001');

    await press(page, 'Ajustes');
    await press(page, /Insignia de prensa/);
    await press(page, 'Pedir la insignia');
    await see(page, 'revisará tu solicitud');
    await inspect(page, 'settings');

    await press(page, 'Avisos');
    await press(page, 'Me gusta', 'switch');
    await inspect(page, 'notification-settings');
    await press(page, 'Volver');

    await press(page, /Cambiar mi usuario/);
    await fill(page, 'Nombre de usuario', 'finca_rosa');
    await inspect(page, 'change-username');
    await press(page, 'Guardar');

    await press(page, 'Cambiar contraseña');
    await fill(page, 'Contraseña actual', PASSWORD);
    await fill(page, 'Contraseña nueva', 'otra clave larga');
    await inspect(page, 'change-password');
    await press(page, 'Guardar');

    await press(page, 'Eliminar mis datos');
    await fill(page, 'Contraseña', 'otra clave larga');
    await inspect(page, 'delete-account');
    await press(page, 'Pedir la eliminación');
    await press(page, 'Sí, eliminar todo');
    await see(page, 'Recibimos tu solicitud');
    await page.waitForURL('inicio');
    assert.equal((await server.guest.get('/users/finca_rosa')).status, 404);
  },
);
