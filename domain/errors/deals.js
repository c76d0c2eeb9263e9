import { DEALS } from '../deals.js';

export const dealErrors = {
  not_a_candidate: {
    es: 'Elige a alguien que comentó o te contactó, y que no haya rechazado el trato.',
    en: 'Choose someone who commented or contacted you, and has not declined the deal.',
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
