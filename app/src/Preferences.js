import { useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { LanguageContext } from './hooks/useFormat';
import i18n from './i18n';
import { applyColorScheme } from './services/colorScheme';
import { selectSettings } from './store/settings';
import { SchemeContext } from './theme';

/** Applies the chosen language and theme to everything inside. */
const Preferences = ({ children }) => {
  const { language, theme } = useSelector(selectSettings);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useLayoutEffect(() => {
    if (language !== i18n.language) i18n.changeLanguage(language);
  }, [language]);
  useLayoutEffect(() => {
    applyColorScheme(theme);
  }, [theme]);

  return (
    <SchemeContext value={theme === 'system' ? systemScheme : theme}>
      <LanguageContext value={language}>{children}</LanguageContext>
    </SchemeContext>
  );
};

export default Preferences;
