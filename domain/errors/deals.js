import { DEALS } from '../deals.js';

export const dealErrors = {
  not_a_candidate: {
    es: 'Elige a otra persona que haya comentado este anuncio o te haya contactado por él, y que no haya rechazado el trato.',
    en: 'Choose someone else who commented on this order or contacted you about it, and who has not declined the deal.',
  },
  deal_not_pending: {
    es: 'Este trato ya no está esperando respuesta.',
    en: 'This deal is no longer waiting for an answer.',
  },
  deal_request_limit: {
    es: `Puedes pedir hasta ${DEALS.requestsPerDay} confirmaciones al día. Intenta mañana.`,
    en: `You can ask for up to ${DEALS.requestsPerDay} confirmations a day. Try again tomorrow.`,
  },
};
