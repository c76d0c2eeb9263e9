import { errorText } from '@feria/domain/errors/index';
import {
  formatDate,
  formatDay,
  formatInstant,
  formatMoney,
  formatMonth,
  formatNumber,
  formatPercent,
} from '@feria/domain/format';
import { DAY, HOUR, MINUTE } from '@feria/domain/time';
import { createContext, useContext } from 'react';
import i18n from '../i18n';

const formatAgo = (instant, language) => {
  const t = i18n.getFixedT(language, null, 'common.ago');
  const elapsed = Date.now() - new Date(instant).getTime();
  if (elapsed < MINUTE) return t('now');
  if (elapsed < HOUR)
    return t('minutes', { count: Math.floor(elapsed / MINUTE) });
  if (elapsed < DAY) return t('hours', { count: Math.floor(elapsed / HOUR) });
  return elapsed < 30 * DAY
    ? t('days', { count: Math.floor(elapsed / DAY) })
    : formatInstant(instant, language);
};

const formatsFor = language => ({
  language,
  money: (dollars, decimals) => formatMoney(dollars, language, decimals),
  number: (value, maxDecimals) => formatNumber(value, language, maxDecimals),
  percent: value => formatPercent(value, language),
  month: date => formatMonth(date, language),
  day: date => formatDay(date, language),
  date: date => formatDate(date, language),
  instant: instant => formatInstant(instant, language),
  ago: instant => formatAgo(instant, language),
  error: code => errorText(code, language),
});

const FORMATS = { es: formatsFor('es'), en: formatsFor('en') };

// Every row of a list formats several figures, and a context is much lighter than useTranslation.
export const LanguageContext = createContext('es');

/** Figures, dates and error codes as text in the user's language. */
export const useFormat = () => FORMATS[useContext(LanguageContext)];
