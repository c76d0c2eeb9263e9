/** The tabs, each named after the screen at the root of its stack. */
export const TABS = [
  { root: 'Home', icon: 'home' },
  { root: 'Prices', icon: 'stats-chart' },
  { root: 'Market', icon: 'storefront' },
  { root: 'Dashboard', icon: 'grid' },
  { root: 'MyProfile', icon: 'person' },
];

export const tabName = root => `${root}Tab`;

const TASK = { hidesTabs: true };
const OWN_TASK = { hidesTabs: true, needsUser: true };

/** Every screen: its link, and the tab in which that link opens. From inside the app it opens in the current tab. */
export const ROUTES = {
  Home: { path: 'inicio', tab: 'Home' },
  Post: { path: 'publicacion/:postId', tab: 'Home', ...TASK },
  PostForm: { path: 'nueva-publicacion', tab: 'Home', ...OWN_TASK },
  Report: { path: 'denunciar/:targetType/:targetId', tab: 'Home', ...OWN_TASK },

  Prices: { path: 'precios', tab: 'Prices' },
  Crop: { path: 'precios/:cropId', tab: 'Prices' },

  Market: { path: 'mercado', tab: 'Market' },
  Order: { path: 'anuncio/:orderId', tab: 'Market', ...TASK },
  OrderForm: { path: 'nuevo-anuncio', tab: 'Market', ...OWN_TASK },
  OrderEdit: { path: 'anuncio/:orderId/editar', tab: 'Market', ...OWN_TASK },
  Profile: { path: 'usuario/:username', tab: 'Market' },

  Dashboard: { path: 'panel', tab: 'Dashboard', needsUser: true },
  Counterparty: {
    path: 'anuncio/:orderId/completar',
    tab: 'Dashboard',
    ...OWN_TASK,
  },
  Deal: { path: 'trato/:completionId', tab: 'Dashboard', ...OWN_TASK },
  Deals: { path: 'tratos', tab: 'Dashboard', needsUser: true },
  Notifications: { path: 'avisos', tab: 'Dashboard', needsUser: true },

  MyProfile: { path: 'perfil', tab: 'MyProfile' },
  SignIn: { path: 'entrar', tab: 'MyProfile', ...TASK },
  Register: { path: 'registro', tab: 'MyProfile', ...TASK },
  Settings: { path: 'ajustes', tab: 'MyProfile' },
  EditProfile: { path: 'ajustes/perfil', tab: 'MyProfile', ...OWN_TASK },
  ChangeUsername: { path: 'ajustes/usuario', tab: 'MyProfile', ...OWN_TASK },
  ChangePassword: { path: 'ajustes/clave', tab: 'MyProfile', ...OWN_TASK },
  NotificationSettings: {
    path: 'ajustes/avisos',
    tab: 'MyProfile',
    ...OWN_TASK,
  },
  DeleteAccount: { path: 'ajustes/eliminar', tab: 'MyProfile', ...OWN_TASK },
  About: { path: 'acerca', tab: 'MyProfile' },
  Admin: { path: 'moderacion', tab: 'MyProfile', needsUser: true },
};

export const isTabRoot = name => ROUTES[name].tab === name;
