export const applyColorScheme = theme => {
  document.documentElement.style.colorScheme =
    theme === 'system' ? 'light dark' : theme;
};
