export const commonErrors = {
  invalid: { es: 'Revisa lo que escribiste.', en: 'Check what you entered.' },
  required: { es: 'Falta este dato.', en: 'This is required.' },
  too_long: { es: 'El texto es demasiado largo.', en: 'The text is too long.' },
  too_many: {
    es: 'Son demasiados. Quita alguno.',
    en: 'That is too many. Remove some.',
  },
  too_large: {
    es: 'Lo que enviaste pesa demasiado.',
    en: 'What you sent is too large.',
  },
  unsupported_type: {
    es: 'No podemos leer ese tipo de contenido.',
    en: 'We cannot read that type of content.',
  },
  unauthorized: {
    es: 'Inicia sesión para continuar.',
    en: 'Sign in to continue.',
  },
  forbidden: {
    es: 'No tienes permiso para hacer esto.',
    en: 'You are not allowed to do this.',
  },
  not_found: {
    es: 'Esto no existe o ya fue eliminado.',
    en: 'This does not exist or was removed.',
  },
  unavailable: {
    es: 'Feria no está disponible ahora. Intenta de nuevo en un momento.',
    en: 'Feria is not available right now. Try again in a moment.',
  },
  internal: {
    es: 'Algo falló de nuestro lado. Intenta de nuevo.',
    en: 'Something went wrong on our side. Try again.',
  },
  photo_missing: {
    es: 'Una foto ya no está en tu teléfono. Quítala y elígela otra vez.',
    en: 'A photo is no longer on your phone. Remove it and choose it again.',
  },
  no_answer: {
    es: 'No pudimos conectarnos. Revisa tu señal e intenta de nuevo.',
    en: 'We could not connect. Check your signal and try again.',
  },
};
