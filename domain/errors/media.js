import { PHOTO } from '../photos.js';
import { DAY } from '../time.js';

const MEGABYTES = PHOTO.maxBytes / 1024 ** 2;
const DAYS_KEPT = PHOTO.unattachedMs / DAY;

export const mediaErrors = {
  photo_type: {
    es: 'Solo podemos usar fotos JPEG o PNG.',
    en: 'Only JPEG and PNG photos can be used.',
  },
  photo_damaged: {
    es: 'La foto está dañada o incompleta. Elige otra.',
    en: 'The photo is damaged or incomplete. Choose another.',
  },
  photo_too_large: {
    es: `La foto pesa más de ${MEGABYTES} MB. Elige una más liviana.`,
    en: `The photo is over ${MEGABYTES} MB. Choose a smaller one.`,
  },
  photo_too_many_pixels: {
    es: `La foto tiene demasiados píxeles. Redúcela a ${PHOTO.maxSide} por lado e intenta de nuevo.`,
    en: `The photo has too many pixels. Reduce it to ${PHOTO.maxSide} a side and try again.`,
  },
  photo_limit: {
    es: `Puedes subir hasta ${PHOTO.uploadsPerDay} fotos por día. Intenta mañana.`,
    en: `You can upload up to ${PHOTO.uploadsPerDay} photos a day. Try tomorrow.`,
  },
  photo_gone: {
    es: `Una foto ya no está en Feria: las que no se publican se borran a los ${DAYS_KEPT} días. Súbela otra vez.`,
    en: `A photo is no longer on Feria: unpublished ones are removed after ${DAYS_KEPT} days. Upload it again.`,
  },
  photo_not_yours: {
    es: 'Solo puedes usar fotos que subiste tú.',
    en: 'You can only use photos that you uploaded.',
  },
};
