export const orderErrors = {
  phone_too_short: {
    es: 'Faltan dígitos. Un celular tiene 10, como 099 123 4567.',
    en: 'Digits are missing. A mobile has 10, like 099 123 4567.',
  },
  phone_landline: {
    es: 'Ese es un teléfono fijo. Escribe un celular, que empieza con 09.',
    en: 'That is a landline. Enter a mobile, which starts with 09.',
  },
  phone_foreign: {
    es: 'Ese número es de otro país. Escribe un celular de Ecuador.',
    en: 'That number is from another country. Enter an Ecuadorian mobile.',
  },
  phone_not_mobile: {
    es: 'Escribe un solo celular de 10 dígitos, como 099 123 4567.',
    en: 'Enter one 10-digit mobile number, like 099 123 4567.',
  },
  amount_not_a_number: {
    es: 'Escribe un solo número, como 25 o 25,50.',
    en: 'Enter one number, like 25 or 25.50.',
  },
  amount_not_positive: {
    es: 'Debe ser mayor que 0.',
    en: 'It must be more than 0.',
  },
  amount_too_many_decimals: {
    es: 'Usa como máximo 2 decimales.',
    en: 'Use at most 2 decimals.',
  },
  amount_ambiguous: {
    es: 'No sabemos si son miles o decimales. ¿Cuál quisiste decir?',
    en: 'That could be thousands or decimals. Which did you mean?',
  },
  price_too_large: {
    es: 'El máximo es $1.000.000.',
    en: 'The maximum is $1,000,000.',
  },
  quantity_too_large: {
    es: 'El máximo es 100.000.000.',
    en: 'The maximum is 100,000,000.',
  },
  pack_too_heavy: {
    es: 'Escribe el peso de uno solo, hasta 1.000 kg.',
    en: 'Enter the weight of just one, up to 1,000 kg.',
  },
  unit_not_allowed: {
    es: 'Esa unidad no sirve para este tipo de anuncio.',
    en: 'That unit does not fit this kind of order.',
  },
  two_packs: {
    es: 'Usa la misma unidad que en la cantidad, o pon el precio por peso.',
    en: 'Use the same unit as the quantity, or price it by weight.',
  },
  title_too_long: {
    es: 'El título puede tener hasta 100 caracteres.',
    en: 'The title can have up to 100 characters.',
  },
  description_too_long: {
    es: 'La descripción puede tener hasta 2.000 caracteres.',
    en: 'The description can have up to 2,000 characters.',
  },
  order_too_many_photos: {
    es: 'Puedes poner hasta 6 fotos.',
    en: 'You can add up to 6 photos.',
  },
  date_invalid: {
    es: 'Elige una fecha del calendario.',
    en: 'Choose a date from the calendar.',
  },
  crop_not_listed: {
    es: 'Elige un cultivo de la lista.',
    en: 'Choose a crop from the list.',
  },
  province_unknown: {
    es: 'Elige una provincia de la lista.',
    en: 'Choose a province from the list.',
  },
  canton_not_in_province: {
    es: 'Elige un cantón de esa provincia.',
    en: 'Choose a canton of that province.',
  },
  pin_outside_ecuador: {
    es: 'La ubicación debe estar en Ecuador.',
    en: 'The location must be in Ecuador.',
  },
  kind_is_fixed: {
    es: 'El tipo de anuncio no se puede cambiar. Publica uno nuevo.',
    en: 'The kind of an order cannot change. Post a new one.',
  },
  order_changed: {
    es: 'Este anuncio acaba de cambiar. Míralo de nuevo.',
    en: 'The status of this order has changed. Look at it again.',
  },
  order_not_open: {
    es: 'Este anuncio ya no está abierto.',
    en: 'This order is no longer open.',
  },
  order_limit: {
    es: 'Ya publicaste los 10 anuncios de hoy. Mañana puedes publicar más.',
    en: 'You have posted your 10 orders for today. You can post more tomorrow.',
  },
  contact_limit: {
    es: 'Ya pediste el número de 60 anuncios hoy. Mañana puedes pedir más.',
    en: 'You have asked for the numbers of 60 orders today. You can ask for more tomorrow.',
  },
};
