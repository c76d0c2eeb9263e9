// A link names a screen and not a tab, so that a screen has one address in whichever stack it is shown.
import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
} from '@react-navigation/native';
import { LINK_PREFIXES, serverUrl } from '../services/serverAddress';
import { isTabRoot, ROUTES, tabName, TABS } from './routes';

const FLAT = {
  path: 'app',
  screens: Object.fromEntries(
    Object.entries(ROUTES).map(([name, { path }]) => [name, path]),
  ),
};

const pathOf = (name, params) =>
  getPathFromState({ routes: [{ name, params }] }, FLAT);

/** The address of a screen, to share outside the app. */
export const linkTo = (name, params) => serverUrl(pathOf(name, params));

export const linking = {
  prefixes: LINK_PREFIXES,

  getStateFromPath: path => {
    const route = getStateFromPath(path, FLAT)?.routes[0] ?? { name: 'Home' };
    const { tab } = ROUTES[route.name];
    const routes = isTabRoot(route.name) ? [route] : [{ name: tab }, route];
    return {
      routes: [
        { name: tabName(tab), state: { index: routes.length - 1, routes } },
      ],
    };
  },

  getPathFromState: state => {
    const { name, params } = findFocusedRoute(state);
    // A tab's stack has no state of its own until something is pushed on it.
    const tab = TABS.find(({ root }) => tabName(root) === name);
    return tab ? pathOf(tab.root) : pathOf(name, params);
  },
};
