export default {
  tagline: 'Precios y tratos directos del campo',
  tabsLabel: 'Qué ver',
  tabs: {
    all: 'Todo',
    orders: 'Anuncios',
    posts: 'Publicaciones',
    news: 'Noticias',
  },
  empty: {
    all: {
      title: 'Todavía no hay nada por aquí',
      text: 'Toca + para publicar tu cosecha, o mira a cómo está tu producto.',
    },
    orders: {
      title: 'Todavía no hay anuncios',
      text: 'Toca + para vender, comprar, alquilar u ofrecer trabajo.',
    },
    posts: {
      title: 'Todavía no hay publicaciones',
      text: 'Toca + para compartir una foto, un consejo o una pregunta.',
    },
    news: {
      title: 'Todavía no hay noticias',
      text: 'Aquí verás lo que publiquen las cuentas de prensa.',
    },
  },
  seePrices: 'Ver los precios',
  create: {
    label: 'Crear',
    title: '¿Qué quieres crear?',
    order: {
      title: 'Un anuncio',
      text: 'Vende, compra, alquila u ofrece trabajo',
    },
    post: {
      title: 'Una publicación',
      text: 'Comparte una foto, un consejo o una pregunta',
    },
  },
  post: 'Publicación',
  news: 'Noticia',
  hidden: 'Oculta',
  hiddenNotice:
    'Un moderador ocultó esta publicación. Los demás no pueden verla.',
  photos: '{{count}} fotos',
  seeCrop: 'Ver precios y anuncios',
  likes_zero: 'Me gusta',
  likes_one: '{{count}} me gusta',
  likes_other: '{{count}} me gusta',
  commentCount_zero: 'Comentar',
  commentCount_one: '{{count}} comentario',
  commentCount_other: '{{count}} comentarios',
  characters: '{{used}} de {{limit}} caracteres',
  comments: {
    title_zero: 'Comentarios',
    title_one: 'Comentarios · {{count}}',
    title_other: 'Comentarios · {{count}}',
    none: 'Nadie ha comentado todavía.',
    earlier: 'Ver comentarios anteriores',
    yours: 'Tu comentario',
    send: 'Enviar comentario',
    signIn: 'Inicia sesión para comentar',
  },
  delete: {
    post: {
      label: 'Eliminar la publicación',
      title: '¿Eliminar la publicación?',
      text: 'También se borrarán sus fotos, comentarios y me gusta. No se puede deshacer.',
    },
    comment: {
      label: 'Eliminar mi comentario',
      title: '¿Eliminar tu comentario?',
      text: 'No se puede deshacer.',
    },
  },
  report: {
    post: 'Denunciar la publicación',
    comment: 'Denunciar el comentario',
  },
  form: {
    title: 'Nueva publicación',
    text: '¿Qué quieres contar?',
    placeholder: 'Cómo va tu cosecha, un consejo, una pregunta…',
    crop: 'Cultivo',
    cropHint: 'Tu publicación aparecerá también junto a su precio.',
    isNews: 'Publicar como noticia',
    isNewsHint: 'Sale en Noticias y en el panel de quienes te siguen.',
    submit: 'Publicar',
  },
  cropPosts: {
    title: 'Noticias y publicaciones',
    none: 'Nadie ha publicado sobre este cultivo todavía.',
  },
  followedNews: {
    title: 'Noticias de quienes sigues',
    none: 'Aquí verás las noticias de las cuentas de prensa que sigas. Búscalas en Inicio, en Noticias.',
  },
};
