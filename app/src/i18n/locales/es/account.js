export default {
  fields: {
    username: 'Nombre de usuario',
    usernameHint:
      'Así te verán los demás. De {{minUsername}} a {{maxUsername}} letras o números, sin espacios ni tildes. Ej.: finca_elsol',
    email: 'Correo',
    emailHint: 'Te sirve para entrar. Nadie más lo ve.',
    password: 'Contraseña',
    currentPassword: 'Contraseña actual',
    newPassword: 'Contraseña nueva',
    passwordHint: 'Al menos {{minPassword}} caracteres.',
    roles: '¿Qué te interesa?',
    rolesHint: 'Puedes marcar varias opciones.',
    photo: 'Foto de perfil',
    displayName: 'Nombre',
    displayNameHint: 'El tuyo, o el de tu finca o negocio. Sale en tu perfil.',
    phone: 'Celular',
    phoneHint:
      'No sale en tu perfil. Solo sirve para llenar tus anuncios más rápido.',
  },
  roles: { producer: 'Producir', buyer: 'Comprar', worker: 'Trabajar' },
  themes: { system: 'Automático', light: 'Claro', dark: 'Oscuro' },
  signIn: {
    subtitle: 'Con tu correo y tu contraseña',
    submit: 'Entrar',
    newHere: '¿Primera vez en Feria?',
  },
  forgot: {
    title: '¿Olvidaste tu contraseña?',
    write:
      'Escribe al {{phone}}, mejor desde el celular de tus anuncios. Quien administra Feria comprobará que la cuenta es tuya y te dará una contraseña nueva.',
    chat: 'Escribir por WhatsApp',
    message:
      'Hola, olvidé mi contraseña de Feria. El correo de mi cuenta es: {{email}}',
    ask: 'Feria no envía correos. Quien administra Feria puede darte una contraseña nueva si le dices tu correo. No pierdes tus anuncios ni tu confianza, y mientras tanto puedes ver los precios sin entrar.',
  },
  register: {
    title: 'Crear una cuenta',
    subtitle: 'Gratis y sin comisiones',
    submit: 'Crear mi cuenta',
    haveAccount: 'Ya tengo una cuenta',
  },
  settings: {
    title: 'Ajustes',
    summary: 'Idioma, tema y ubicación',
    account: 'Tu cuenta',
    language: 'Idioma',
    theme: 'Tema',
  },
  edit: {
    title: 'Editar perfil',
    summary: 'Nombre, foto, provincia y celular',
    saved: 'Guardamos tu perfil.',
  },
  username: {
    title: 'Cambiar mi usuario',
    current: 'Tu usuario actual es {{username}}',
    rule: 'Puedes cambiar tu nombre de usuario una vez cada {{renameDays}} días. Conservas tu confianza y tus anuncios.',
    wait: 'Lo cambiaste hace poco. Podrás cambiarlo de nuevo el {{date}}.',
    saved: 'Tu nombre de usuario es {{username}}.',
  },
  password: {
    title: 'Cambiar contraseña',
    otherDevices: 'Al cambiarla, cerraremos tu sesión en los demás teléfonos.',
    saved: 'Cambiamos tu contraseña.',
  },
  notifications: {
    title: 'Avisos',
    subtitle: 'Elige cuáles quieres recibir',
    whenOpen:
      'Los avisos llegan mientras Feria está abierta. Al volver a abrirla verás los que faltan.',
    deals: {
      title: 'Tratos',
      text: 'Cuando te piden confirmar uno o te responden',
    },
    comments: { title: 'Comentarios', text: 'En tus anuncios y publicaciones' },
    expiry: {
      title: 'Anuncios por vencer',
      text: 'Cuando un anuncio tuyo vence o está por vencer',
    },
    prices: { title: 'Alertas de precio', text: 'De los cultivos que sigues' },
    likes: { title: 'Me gusta', text: 'En tus publicaciones' },
    follows: { title: 'Seguidores', text: 'Cuando alguien empieza a seguirte' },
  },
  press: {
    title: 'Insignia de prensa',
    offer: 'Para medios y periodistas',
    waiting: 'Un moderador revisará tu solicitud',
    granted: 'Ya la tienes: puedes publicar noticias',
    question: '¿Pedir la insignia de prensa?',
    text: 'Es para medios y periodistas, y permite publicar noticias. Un moderador revisará tu perfil y tus publicaciones.',
    confirm: 'Pedir la insignia',
  },
  moderation: { title: 'Moderación' },
  location: {
    title: 'Usar mi ubicación',
    why: 'Para ver anuncios cercanos. Es aproximada y no la guardamos.',
    denied:
      'Feria no tiene permiso. Puedes darlo en los ajustes del teléfono, o elegir tu provincia en el Mercado.',
    toWithdraw: 'El permiso se quita en los ajustes del teléfono.',
    openSettings: 'Abrir los ajustes',
    noSettings:
      'No pudimos abrirlos. Busca los permisos de Feria en tu teléfono o navegador.',
  },
  signOut: {
    title: 'Cerrar sesión',
    question: '¿Cerrar la sesión?',
    text: 'Para volver a entrar necesitarás tu correo y tu contraseña.',
    losesDrafts:
      'Tienes borradores sin enviar. Si sales, se borrarán de este teléfono.',
    confirm: 'Sí, salir',
  },
  deletion: {
    title: 'Eliminar mis datos',
    final: 'Esto no se puede deshacer.',
    now: {
      title: 'Ahora mismo',
      text: 'Ocultamos tu perfil, anuncios y publicaciones, cancelamos tus tratos por confirmar y cerramos todas tus sesiones.',
    },
    later: {
      title: 'En {{purgeDays}} días o antes',
      text: 'Borramos para siempre tu cuenta, tu confianza, tus fotos y todo lo que publicaste.',
    },
    kept: {
      title: 'Lo que queda',
      text: 'Tus comentarios, como «Usuario eliminado» y sin teléfonos. Quien cerró un trato contigo conserva sus puntos.',
    },
    passwordHint: 'Escríbela para confirmar que eres tú.',
    submit: 'Pedir la eliminación',
    question: '¿Eliminar tu cuenta y tus datos?',
    confirm: 'Sí, eliminar todo',
    done: 'Recibimos tu solicitud',
    doneText:
      'Tu perfil ya no se ve. Borraremos tus datos en {{purgeDays}} días o antes.',
  },
  about: {
    title: 'Acerca de Feria',
    subtitle: 'Precios y mercado para el campo ecuatoriano',
    summary: 'Qué es y de dónde vienen los datos',
    independent: {
      title: 'Independiente',
      text: 'Feria no pertenece ni está afiliada a ninguna entidad del gobierno.',
    },
    free: {
      title: 'Gratis y sin comisiones',
      text: 'El trato es directo entre las personas. Feria nunca recibe ni maneja pagos.',
    },
    reference: {
      title: 'Precios solo de referencia',
      text: 'Son cifras públicas que convertimos a tu unidad. No son una oferta ni un precio obligatorio.',
    },
    groups: {
      prices: 'Fuentes de los precios',
      places: 'Provincias, cantones y mapa',
      design: 'Letra e íconos',
    },
    ministry: {
      title: 'Ministerio de Agricultura del Ecuador',
      text: 'Precios al productor y mayoristas del SIPA y de sus datos abiertos.',
    },
    worldBank: {
      title: 'Banco Mundial',
      text: 'Precios mundiales de la «Pink Sheet». Licencia CC BY 4.0.',
    },
    fao: {
      title: 'FAO',
      text: 'Precios anuales al productor de FAOSTAT. Licencia CC BY 4.0.',
    },
    inec: {
      title: 'INEC',
      text: 'Nombres y códigos de provincias y cantones.',
    },
    points: {
      title: 'Ubicación de los cantones',
      text: "GeoNames (CC BY 4.0), Who's On First y Quattroshapes (CC BY), y geoBoundaries (CC BY 3.0 IGO).",
    },
    outline: {
      title: 'Natural Earth',
      text: 'Contorno del Ecuador. Dominio público.',
    },
    font: {
      title: 'Nunito Sans',
      text: 'De The Nunito Sans Project Authors. Licencia SIL Open Font 1.1.',
    },
    icons: { title: 'Ionicons', text: 'De Ionic. Licencia MIT.' },
  },
};
