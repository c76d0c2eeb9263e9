import { findBestLanguageTag } from 'react-native-localize';

/** Whether the phone puts English before Spanish. The app starts in Spanish anyway, and offers English. */
export const prefersEnglish = () =>
  findBestLanguageTag(['es', 'en'])?.languageTag === 'en';
