import { createNavigationContainerRef } from '@react-navigation/native';
import { tabName } from './routes';

/** For navigating from outside a screen, as a tapped notification does. */
export const navigationRef = createNavigationContainerRef();

/** Closes every screen in every tab. */
export const resetToHome = () =>
  navigationRef.resetRoot({ routes: [{ name: tabName('Home') }] });
