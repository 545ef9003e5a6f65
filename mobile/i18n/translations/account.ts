import { defineTexts } from '@/i18n/defineTexts';

export const account = defineTexts({
  en: {
    title: 'My account',
    role: { driver: 'Driver', office: 'Office', supervisor: 'Supervisor', admin: 'Administrator' },
    language: 'Language',
    access: 'Access',
    password: {
      title: 'Change password',
      current: 'Current password',
      new: 'New password',
      hint: 'Use at least {{minimum}} characters. A few words are easy to type and hard to guess.',
      changed: 'Password changed',
      changedHint: 'Use the new one the next time you sign in.',
    },
    signOut: {
      action: 'Sign out',
      title: 'Sign out?',
      message:
        'Everything has been sent. Your data leaves this phone, and you will need coverage to sign in again.',
      pendingTitle: 'There is unsent work',
      pending_one:
        '{{count}} item has not reached the office. It stays on this phone and is sent only when you sign in here again.',
      pending_other:
        '{{count}} items have not reached the office. They stay on this phone and are sent only when you sign in here again.',
      anyway: 'Sign out anyway',
      stay: 'Stay signed in',
    },
  },
  es: {
    title: 'Mi cuenta',
    role: {
      driver: 'Conductor',
      office: 'Oficina',
      supervisor: 'Supervisor',
      admin: 'Administrador',
    },
    language: 'Idioma',
    access: 'Acceso',
    password: {
      title: 'Cambiar contraseña',
      current: 'Contraseña actual',
      new: 'Contraseña nueva',
      hint: 'Usa al menos {{minimum}} caracteres. Varias palabras son fáciles de escribir y difíciles de adivinar.',
      changed: 'Contraseña cambiada',
      changedHint: 'Usa la nueva la próxima vez que entres.',
    },
    signOut: {
      action: 'Cerrar sesión',
      title: '¿Cerrar sesión?',
      message:
        'Está todo enviado. Tus datos se borran de este teléfono y necesitarás cobertura para volver a entrar.',
      pendingTitle: 'Hay trabajo sin enviar',
      pending_one:
        '{{count}} envío no ha llegado a la oficina. Se queda en este teléfono y solo saldrá cuando vuelvas a entrar aquí.',
      pending_other:
        '{{count}} envíos no han llegado a la oficina. Se quedan en este teléfono y solo saldrán cuando vuelvas a entrar aquí.',
      anyway: 'Salir igualmente',
      stay: 'Seguir dentro',
    },
  },
});
