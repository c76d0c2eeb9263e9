export const priceErrors = {
  alert_pct_range: {
    es: 'Escribe un porcentaje entre 0,1 y 1.000.',
    en: 'Enter a percentage between 0.1 and 1,000.',
  },
};
