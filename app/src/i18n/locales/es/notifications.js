export default {
  title: 'Avisos',
  bell: 'Avisos: {{unread}} sin leer',
  new: 'Nuevo',
  markAllRead: 'Marcar todos como leídos',
  emptyTitle: 'Aún no tienes avisos',
  emptyText:
    'Aquí verás los comentarios, tus tratos por confirmar y los cambios de precio de los cultivos que sigues.',
  types: {
    comment: {
      title: '{{name}} comentó tu publicación',
      title_order: '{{name}} comentó tu anuncio',
      body: '',
      body_order: '{{title}}',
    },
    like: { title: 'A {{name}} le gustó tu publicación', body: '' },
    follow: { title: '{{name}} empezó a seguirte', body: '' },
    completion_requested: {
      title: '{{name}} dice que hizo un trato contigo',
      body: 'Entra para confirmarlo o rechazarlo.',
    },
    completion_confirmed: {
      title: 'Tu trato con {{name}} quedó confirmado',
      body: 'No suma confianza, porque ya sumaron con otro trato hace poco.',
      body_counted: 'Cuenta para la confianza de los dos.',
    },
    completion_declined: {
      title: '{{name}} rechazó el trato',
      body: 'Tu confianza no cambia.',
    },
    completion_expired: {
      title: 'Un trato por confirmar quedó cancelado',
      title_withdrawn: '{{name}} retiró su solicitud de trato',
      title_timed_out: 'El trato con {{name}} venció sin respuesta',
      body: 'Tu confianza no cambia.',
    },
    order_expiring: { title: 'Tu anuncio está por vencer', body: '{{title}}' },
    order_expired: {
      title: 'Tu anuncio venció. Puedes publicarlo otra vez',
      body: '{{title}}',
    },
    price_alert: {
      title: '{{crop}} subió de precio',
      title_down: '{{crop}} bajó de precio',
      body: '{{price}} ({{change}})\n{{place}} · {{period}}',
    },
    unknown: {
      title: 'Tienes un aviso nuevo',
      body: 'Actualiza Feria para verlo.',
    },
  },
};
