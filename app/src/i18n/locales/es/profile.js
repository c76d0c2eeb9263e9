export default {
  since: 'desde {{month}}',
  followers_one: '{{number}} seguidor',
  followers_other: '{{number}} seguidores',
  following_one: '{{number}} seguido',
  following_other: '{{number}} seguidos',
  roles: {
    producer: 'Produce',
    buyer: 'Compra',
    worker: 'Trabaja en el campo',
  },
  follow: 'Seguir',
  unfollow: 'Dejar de seguir',
  report: 'Denunciar este perfil',
  activity: 'Anuncios y publicaciones',
  orders: {
    title: 'Anuncios',
    none: 'Todavía no hay anuncios',
    create: 'Publicar un anuncio',
  },
  posts: {
    title: 'Publicaciones',
    none: 'Todavía no hay publicaciones',
    create: 'Escribir una publicación',
  },
  language: { offer: 'Feria también está en español.', accept: 'Usar español' },
  guest: {
    title: 'Únete a Feria',
    subtitle: 'Tu cuenta es gratis y la creas en un minuto',
    post: {
      title: 'Publica tus anuncios',
      text: 'Cosechas, compras, alquileres y trabajos',
    },
    contact: {
      title: 'Trata directo',
      text: 'Por WhatsApp o llamada, sin comisión',
    },
    trust: {
      title: 'Gana confianza',
      text: 'Suma puntos con tus tratos confirmados',
    },
  },
};
