export default {
  report: {
    title: 'Denunciar',
    title_order: 'Denunciar anuncio',
    title_post: 'Denunciar publicación',
    title_comment: 'Denunciar comentario',
    title_user: 'Denunciar perfil',
    topic: '¿Qué pasa?',
    topics: {
      scam: 'Parece una estafa',
      false: 'Datos falsos',
      abuse: 'Insultos o amenazas',
      spam: 'Publicidad molesta o repetida',
      other: 'Otro motivo',
    },
    details: 'Cuéntanos más',
    privacy:
      'Un moderador lo revisará. La otra persona no sabrá que fuiste tú.',
    danger: 'Si te amenazan o te extorsionan, llama también al 911.',
    send: 'Enviar denuncia',
    sent: 'Gracias. Un moderador revisará tu denuncia.',
  },
  title: 'Moderación',
  moderatorsOnly: 'Solo para moderadores',
  search: 'Buscar por usuario',
  queue: {
    tab: 'Pendientes',
    emptyTitle: 'No hay nada pendiente',
    emptyText:
      'Aquí llegan las denuncias y las solicitudes de insignia y de eliminación.',
  },
  history: {
    tab: 'Historial',
    emptyTitle: 'No hay acciones registradas',
    emptyText:
      'Aquí queda lo que hace cada moderador. Para buscar, escribe el nombre de usuario completo.',
  },
  kinds: {
    report: 'Denuncia',
    press_request: 'Pide insignia de prensa',
    deletion_request: 'Pide eliminar sus datos',
  },
  items: {
    order: 'Anuncio',
    post: 'Publicación',
    comment: 'Comentario',
    user: 'Perfil',
  },
  states: {
    deleted: 'Ya se eliminó',
    hidden: 'Oculto',
    edited: 'Se editó después',
  },
  open: { order: 'Ver el anuncio', post: 'Ver la publicación' },
  reportedBy: 'Motivo de {{name}}',
  penalised: 'Esto ya tiene una sanción. No se restarán más puntos.',
  badgeHint: 'Comprueba que sea un medio o periodista antes de dársela.',
  deletionHint:
    'Su perfil ya está oculto. Si nadie lo aprueba antes, todo se borra el {{date}}.',
  doneBy: 'Por {{name}} · {{date}}',
  done: 'Listo. Quedó en el historial.',
  recorded: {
    uphold: 'Denuncia confirmada',
    dismiss: 'Denuncia descartada',
    reverse: 'Sanción revertida',
    hide: 'Se ocultó',
    unhide: 'Se volvió a mostrar',
    grant_press: 'Insignia dada',
    refuse_press: 'Insignia negada',
    revoke_press: 'Insignia retirada',
    approve_deletion: 'Datos eliminados',
  },
  actions: {
    upholdAndHide: {
      label: 'Sancionar y ocultar',
      question: '¿Sancionar y ocultar?',
      effect:
        'Dejará de verse y {{name}} perderá {{points}} puntos de confianza.',
      effect_repeat: 'Dejará de verse. {{name}} no pierde más puntos por esto.',
      confirm: 'Sí, sancionar y ocultar',
    },
    uphold: {
      label: 'Sancionar',
      question: '¿Confirmar la denuncia?',
      effect:
        '{{name}} perderá {{points}} puntos de confianza. No se oculta nada.',
      effect_repeat:
        'La denuncia se cierra. {{name}} no pierde más puntos por esto.',
      confirm: 'Sí, sancionar',
    },
    hide: {
      label: 'Solo ocultar',
      question: '¿Ocultar sin sancionar?',
      effect:
        'Dejará de verse y la denuncia se cierra sin sanción para {{name}}.',
      confirm: 'Sí, ocultar',
    },
    dismiss: {
      label: 'Descartar',
      question: '¿Descartar la denuncia?',
      effect: 'La denuncia se cierra y nada cambia para {{name}}.',
      confirm: 'Sí, descartar',
    },
    reverse: {
      label: 'Revertir la sanción',
      question: '¿Revertir la sanción?',
      effect: '{{name}} recupera sus {{points}} puntos de confianza.',
      confirm: 'Sí, revertir',
    },
    unhide: {
      label: 'Volver a mostrar',
      question: '¿Volver a mostrarlo?',
      effect: 'Todos podrán verlo de nuevo.',
      confirm: 'Sí, mostrar',
    },
    grant: {
      label: 'Dar insignia',
      question: '¿Dar la insignia de prensa?',
      effect: '{{name}} podrá publicar noticias.',
      confirm: 'Sí, darla',
    },
    refuse: {
      label: 'Negar',
      question: '¿Negar la insignia?',
      effect: '{{name}} podrá pedirla otra vez.',
      confirm: 'Sí, negarla',
    },
    revoke: {
      label: 'Retirar la insignia',
      question: '¿Retirar la insignia de prensa?',
      effect: 'Las noticias de {{name}} quedarán como publicaciones comunes.',
      confirm: 'Sí, retirarla',
    },
    approve: {
      label: 'Eliminar sus datos',
      question: '¿Eliminar sus datos ahora?',
      effect:
        'Se borran la cuenta de {{name}}, sus anuncios, publicaciones y fotos. No se puede deshacer.',
      confirm: 'Sí, eliminar',
    },
  },
};
