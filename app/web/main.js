import regular from '@fontsource/nunito-sans/files/nunito-sans-latin-400-normal.woff2';
import bold from '@fontsource/nunito-sans/files/nunito-sans-latin-700-normal.woff2';
import heavy from '@fontsource/nunito-sans/files/nunito-sans-latin-800-normal.woff2';
import icons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { AppRegistry } from 'react-native';
import App from '../App';
import i18n from '../src/i18n';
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

AppRegistry.registerComponent('Feria', () => App);
AppRegistry.runApplication('Feria', {
  rootTag: document.getElementById('root'),
});
