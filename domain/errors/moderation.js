import { REPORT_LIMITS } from '../reports.js';

export const moderationErrors = {
  reason_required: {
    es: 'Cuéntanos qué pasa.',
    en: 'Tell us what is wrong.',
  },
  reason_too_long: {
    es: `El motivo puede tener hasta ${REPORT_LIMITS.characters} caracteres.`,
    en: `The reason can have up to ${REPORT_LIMITS.characters} characters.`,
  },
  report_own: {
    es: 'No puedes denunciar algo tuyo.',
    en: 'You cannot report something of your own.',
  },
  report_limit: {
    es: `Puedes enviar hasta ${REPORT_LIMITS.perDay} denuncias por día. Intenta mañana.`,
    en: `You can send up to ${REPORT_LIMITS.perDay} reports a day. Try tomorrow.`,
  },
  report_resolved: {
    es: 'Esta denuncia ya fue resuelta.',
    en: 'This report has already been resolved.',
  },
  report_not_upheld: {
    es: 'Solo se puede revertir una denuncia confirmada.',
    en: 'Only an upheld report can be reversed.',
  },
  profile_not_hideable: {
    es: 'Un perfil no se puede ocultar. Oculta sus anuncios o publicaciones.',
    en: 'A profile cannot be hidden. Hide its orders or posts.',
  },
  request_answered: {
    es: 'Esta solicitud ya no está pendiente.',
    en: 'This request is no longer pending.',
  },
};
