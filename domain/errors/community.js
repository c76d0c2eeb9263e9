export const communityErrors = {
  text_empty: {
    es: 'Escribe algo primero.',
    en: 'Write something first.',
  },
  post_too_long: {
    es: 'Una publicación puede tener hasta 2.000 caracteres.',
    en: 'A post can have up to 2,000 characters.',
  },
  post_too_many_photos: {
    es: 'Una publicación puede tener hasta 4 fotos.',
    en: 'A post can have up to 4 photos.',
  },
  post_limit: {
    es: 'Ya hiciste tus 20 publicaciones de hoy. Mañana puedes publicar más.',
    en: 'You have made your 20 posts for today. You can post again tomorrow.',
  },
  press_only: {
    es: 'Solo las cuentas de prensa pueden publicar noticias.',
    en: 'Only press accounts can publish news.',
  },
  comment_too_long: {
    es: 'Un comentario puede tener hasta 500 caracteres.',
    en: 'A comment can have up to 500 characters.',
  },
  comment_limit: {
    es: 'Ya hiciste tus 100 comentarios de hoy. Mañana puedes comentar más.',
    en: 'You have made your 100 comments for today. You can comment again tomorrow.',
  },
  follow_self: {
    es: 'No puedes seguir tu propia cuenta.',
    en: 'You cannot follow your own account.',
  },
};
