import { screen } from '@testing-library/react-native';
import { openApp, press } from '../testing/app';
import { withServer } from '../testing/server';
import { linking, linkTo } from './links';
import { ROUTES } from './routes';
import { SCREENS } from './screens';

const server = withServer();

test('every screen has a link that leads back to it', () => {
  expect(Object.keys(ROUTES).sort()).toEqual(Object.keys(SCREENS).sort());
  for (const [name, { path }] of Object.entries(ROUTES)) {
    const params = Object.fromEntries(
      [...path.matchAll(/:(\w+)/g)].map(([, key]) => [key, '7']),
    );
    const state = linking.getStateFromPath(
      linkTo(name, params).replace(server.address, ''),
    );
    const route = state.routes[0].state.routes.at(-1);
    expect([route.name, route.params ?? {}]).toEqual([name, params]);
  }
});

test('a guest is invited to sign in before a personal screen', async () => {
  await openApp();
  await press('Panel');
  expect(await screen.findByText('Entra a tu cuenta')).toBeOnTheScreen();
});

test('a signed-in user goes straight to it', async () => {
  await openApp({ link: 'panel', user: await server.signUp('rosa') });
  expect(screen.getByRole('tab', { name: 'Panel' })).toBeSelected();
  expect(screen.queryByText('Entra a tu cuenta')).toBeNull();
});
