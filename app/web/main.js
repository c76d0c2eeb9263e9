import regular from '@fontsource/nunito-sans/files/nunito-sans-latin-400-normal.woff2';
import bold from '@fontsource/nunito-sans/files/nunito-sans-latin-700-normal.woff2';
import heavy from '@fontsource/nunito-sans/files/nunito-sans-latin-800-normal.woff2';
import icons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { flushSync } from 'react-dom';
import { AppRegistry } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import i18n from '../src/i18n';
import { launch } from '../src/launch';
import Root from '../src/Root';
import { FONTS } from '../src/theme';

const FONT_FILES = {
  [FONTS.regular]: regular,
  [FONTS.bold]: bold,
  [FONTS.heavy]: heavy,
  Ionicons: icons,
};

for (const [family, url] of Object.entries(FONT_FILES)) {
  document.fonts.add(
    new FontFace(family, `url(${url})`, {
      display: family === 'Ionicons' ? 'block' : 'swap',
    }),
  );
}

i18n.on(
  'languageChanged',
  language => (document.documentElement.lang = language),
);

// Without insets to start from, nothing would be drawn until the browser's had been measured.
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const WebApp = ({ store }) => (
  <SafeAreaInsetsContext value={NO_INSETS}>
    <Root store={store} />
  </SafeAreaInsetsContext>
);
AppRegistry.registerComponent('Feria', () => WebApp);

// Drawing in the task that ran the code puts the first frame ahead of the browser's writing of its code cache.
launch().then(store =>
  flushSync(() =>
    AppRegistry.runApplication('Feria', {
      rootTag: document.getElementById('root'),
      initialProps: { store },
    }),
  ),
);
