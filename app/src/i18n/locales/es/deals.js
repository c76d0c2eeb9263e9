export default {
  title: 'Trato',
  mine: 'Mis tratos',
  none: 'Aún no tienes tratos',
  sides: { sell: 'Venta', buy: 'Compra', rent: 'Alquiler', job: 'Trabajo' },
  orderGone: 'El anuncio ya no está disponible.',
  partnerOf: {
    owner: 'Respondió a tu anuncio',
    counterparty: 'Publicó el anuncio',
  },
  stages: {
    requested: {
      label: 'Trato por confirmar',
      owner: 'Falta que {{name}} confirme.',
      counterparty: '{{name}} dice que hizo este trato contigo.',
    },
    confirmed: {
      label: 'Trato confirmado',
      owner: '{{name}} confirmó el trato.',
      counterparty: 'Confirmaste el trato con {{name}}.',
    },
    declined: {
      label: 'Trato rechazado',
      owner: '{{name}} dijo que no hubo trato.',
      counterparty: 'Dijiste que no hubo trato con {{name}}.',
    },
    withdrawn: {
      label: 'Solicitud retirada',
      owner: 'Retiraste tu solicitud a {{name}}.',
      counterparty: '{{name}} retiró su solicitud.',
    },
    timed_out: {
      label: 'Se venció el plazo',
      owner: '{{name}} no respondió en 7 días.',
      counterparty: 'No le respondiste a {{name}} en 7 días.',
    },
    cancelled: {
      label: 'Solicitud cancelada',
      owner: 'Tu anuncio o la otra cuenta dejó de estar disponible.',
      counterparty: 'El anuncio dejó de estar disponible.',
    },
  },
  before: 'Antes del {{date}}',
  deadline: {
    owner:
      'Debe responder antes del {{date}}. Mientras tanto, tu anuncio no sale en el Mercado.',
    counterparty: 'Responde antes del {{date}}.',
  },
  wouldCount: 'Al confirmarse, suma {{points}} puntos de confianza a cada uno.',
  wouldNotCount:
    'Este trato no dará puntos: ustedes ya sumaron uno hace menos de 30 días. Vuelven a sumar después del {{date}}.',
  onOrder: {
    owner: 'Recuérdale que confirme o retira la solicitud.',
    counterparty: 'Falta tu respuesta. Toca para confirmar o rechazar.',
    confirmed: 'Mira cómo quedó tu confianza.',
  },
  picker: {
    title: '¿Con quién hiciste el trato?',
    intro:
      'Elige a la persona y le pediremos que confirme. Si no aparece aquí, pídele que comente tu anuncio.',
    commentedAt: 'Comentó: {{when}}',
    contactedAt: 'Te contactó: {{when}}',
    nobody: 'No hay a quién elegir',
    nobodyYet:
      'Nadie ha comentado este anuncio ni te ha contactado por Feria. Pídele a la otra persona que lo comente. Si el trato fue por fuera, puedes cerrar el anuncio, pero no suma confianza.',
    allDeclined:
      'Quienes respondieron a este anuncio ya dijeron que no hubo trato. Puedes esperar a otra persona o cerrar el anuncio.',
  },
  request: {
    question: '¿Hiciste el trato con {{name}}?',
    text: 'Tendrá 7 días para confirmar. Mientras tanto, tu anuncio no saldrá en el Mercado.',
    yes: 'Pedir confirmación',
  },
  confirm: {
    button: 'Confirmar',
    question: '¿Hiciste este trato con {{name}}?',
    text: '«{{title}}». Confirma solo si ya se cumplió: saldrá en los dos perfiles y no se puede deshacer.',
    yes: 'Sí, confirmar',
  },
  decline: {
    button: 'Rechazar',
    question: '¿No hubo trato con {{name}}?',
    text: 'La confianza de ambos queda igual, y ya no podrá elegirte para este anuncio.',
    yes: 'No hubo trato',
  },
  withdraw: {
    button: 'Retirar la solicitud',
    question: '¿Retirar la solicitud?',
    text: '{{name}} ya no podrá confirmar. Tu anuncio vuelve al Mercado si aún no ha vencido.',
    yes: 'Sí, retirar',
  },
  nudge: {
    title: 'Recuérdale que confirme',
    text: 'Solo verá tu solicitud cuando abra Feria. Mándale este mensaje:',
    message:
      'Hola, {{name}}. ¿Me confirmas en Feria nuestro trato «{{title}}»? Puedes hacerlo antes del {{date}}: {{link}}',
    button: 'Enviar recordatorio',
    copied: 'Mensaje copiado. Pégalo en su chat.',
  },
  effect: {
    you: 'Tú',
    change: 'de {{before}} a {{after}}',
    same: 'quedó en {{after}}',
    counted: 'Este trato sumó {{points}} puntos a cada uno.',
    held: 'Este trato sumó {{points}} puntos a cada uno, pero el puntaje solo se mueve entre 0 y 100.',
    tooSoon:
      'El trato quedó registrado, pero no dio puntos: con la misma persona solo suma uno cada 30 días. Vuelven a sumar después del {{date}}.',
    unconfirmed:
      'No cambió para ninguno de los dos: solo suman los tratos confirmados.',
  },
  trust: {
    title: 'Confianza',
    outOf: 'de {{max}}',
    start: 'Puntos de inicio',
    deals_one: '{{count}} trato confirmado',
    deals_other: '{{count}} tratos confirmados',
    partners_one: 'con {{count}} persona',
    partners_other: 'con {{count}} personas distintas',
    perDeal: '{{perDeal}} cada uno',
    uncounted_one: '{{count}} no suma: misma persona antes de 30 días',
    uncounted_other: '{{count}} no suman: misma persona antes de 30 días',
    activity: 'Actividad',
    perPeriod: '{{perPeriod}} por cada 30 días · hasta {{maxActivity}}',
    posts_one: '{{count}} publicación con me gusta',
    posts_other: '{{count}} publicaciones con me gusta',
    mostPosts: '{{count}} o más publicaciones con me gusta',
    perPost: '{{perLikedPost}} cada una · hasta {{maxLikedPosts}}',
    noReports: 'Denuncias confirmadas',
    reports_one: '{{count}} denuncia confirmada',
    reports_other: '{{count}} denuncias confirmadas',
    perReport: '{{points}} cada una',
    held: 'La suma da {{sum}}, pero el puntaje va de 0 a 100.',
  },
  tips: {
    title: 'Cómo subir tu confianza',
    deals: {
      title: 'Completa un trato',
      text: 'Marca tu anuncio como completado y pide a la otra persona que confirme.',
    },
    activity: {
      title: 'Sigue usando Feria',
      text: 'Tu próximo punto llega el {{date}}.',
    },
    posts: {
      title: 'Publica algo útil',
      text: 'Suma cuando otra persona le da me gusta.',
    },
  },
  recent: {
    title: 'Tratos recientes',
    counted: '{{date}} · +{{points}} puntos',
    uncounted: '{{date}} · no sumó: misma persona antes de 30 días',
    caveat:
      'Cada trato lo confirman las dos personas. Feria no ve la entrega ni el pago.',
  },
  dashboard: {
    subtitle: 'Tus tratos, anuncios y cultivos',
    waiting: 'Tratos por confirmar',
    allDeals: 'Ver todos mis tratos',
    orders: 'Mis anuncios',
    status: 'Estado',
    statuses: {
      all: 'Todos',
      open: 'Abiertos',
      pending_completion: 'Por confirmar',
      completed: 'Completados',
      closed: 'Cerrados',
      hidden: 'Ocultos',
    },
    noneInStatus: 'No tienes anuncios en este estado.',
    noOrders:
      'Aún no tienes anuncios. Publica lo que vendes, compras o alquilas, o un trabajo.',
    postOrder: 'Publicar un anuncio',
  },
};
