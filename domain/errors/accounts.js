import { ACCOUNT } from '../accounts.js';

export const accountErrors = {
  username_characters: {
    es: 'Usa solo letras sin tilde ni ñ, números y guion bajo (_), sin espacios.',
    en: 'Use only the letters a to z, numbers and underscores, with no spaces.',
  },
  username_length: {
    es: `Usa entre ${ACCOUNT.minUsername} y ${ACCOUNT.maxUsername} caracteres.`,
    en: `Use ${ACCOUNT.minUsername} to ${ACCOUNT.maxUsername} characters.`,
  },
  username_taken: {
    es: 'Ese nombre de usuario ya está en uso. Prueba con otro.',
    en: 'That username is taken. Try another.',
  },
  rename_too_soon: {
    es: `Solo puedes cambiar tu nombre de usuario una vez cada ${ACCOUNT.renameDays} días.`,
    en: `You can change your username only once every ${ACCOUNT.renameDays} days.`,
  },
  display_name_long: {
    es: `Usa como máximo ${ACCOUNT.maxDisplayName} caracteres.`,
    en: `Use at most ${ACCOUNT.maxDisplayName} characters.`,
  },
  email_invalid: {
    es: 'Escribe un correo completo, como nombre@correo.com.',
    en: 'Enter a full email address, like name@example.com.',
  },
  email_taken: {
    es: 'Ya hay una cuenta con este correo. Inicia sesión.',
    en: 'There is already an account with this email. Sign in instead.',
  },
  password_short: {
    es: `Usa al menos ${ACCOUNT.minPassword} caracteres.`,
    en: `Use at least ${ACCOUNT.minPassword} characters.`,
  },
  password_long: {
    es: `Usa como máximo ${ACCOUNT.maxPassword} caracteres.`,
    en: `Use at most ${ACCOUNT.maxPassword} characters.`,
  },
  wrong_password: {
    es: 'Esa no es tu contraseña actual.',
    en: 'That is not your current password.',
  },
  wrong_credentials: {
    es: 'El correo o la contraseña no son correctos.',
    en: 'The email or the password is not right.',
  },
  account_being_deleted: {
    es: 'Pediste eliminar esta cuenta, así que ya no se puede usar.',
    en: 'You asked to delete this account, so it can no longer be used.',
  },
  too_many_attempts: {
    es: `Probaste ${ACCOUNT.passwordAttempts} contraseñas incorrectas. Espera ${ACCOUNT.attemptMinutes} minutos e intenta de nuevo.`,
    en: `You tried ${ACCOUNT.passwordAttempts} wrong passwords. Wait ${ACCOUNT.attemptMinutes} minutes and try again.`,
  },
  too_many_sign_ups: {
    es: `Ya se crearon ${ACCOUNT.signUpsPerHour} cuentas desde esta conexión en una hora. Intenta más tarde.`,
    en: `${ACCOUNT.signUpsPerHour} accounts were created from this connection within an hour. Try again later.`,
  },
  already_press: {
    es: 'Ya tienes la insignia de prensa.',
    en: 'You already have the press badge.',
  },
};
