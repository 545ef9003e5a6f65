import { defineTexts } from '@/i18n/defineTexts';

export const auth = defineTexts({
  en: {
    tagline: 'The consignment note in your cab',
    title: 'Sign in',
    companyCode: 'Company code',
    email: 'E-mail',
    password: 'Password',
    submit: 'Sign in',
    refused: {
      wrong_credentials: 'Wrong credentials',
      user_disabled: 'User disabled',
      offline: 'Connection needed for first sign-in',
      forbidden: 'Administrators use the web panel',
    },
    advice: {
      offline: 'Find coverage or Wi-Fi and try again. After that, Arriero works without it.',
      forbidden:
        'Open the panel in a browser. This app is for drivers, the office and supervisors.',
    },
    ended: 'Your login has ended.',
    endedHint: 'Keep working, and enter your password to send it all.',
    disabled: 'Your account is disabled.',
    disabledHint: 'Your work stays on this phone. Call the office, then sign in again here.',
    again: 'Sign in again',
    later: 'Later',
  },
  es: {
    tagline: 'La carta de porte, en tu cabina',
    title: 'Iniciar sesión',
    companyCode: 'Código de empresa',
    email: 'Correo electrónico',
    password: 'Contraseña',
    submit: 'Entrar',
    refused: {
      wrong_credentials: 'Datos incorrectos',
      user_disabled: 'Usuario desactivado',
      offline: 'Hace falta conexión la primera vez',
      forbidden: 'Tu cuenta es para el panel web',
    },
    advice: {
      offline: 'Busca cobertura o wifi y reinténtalo. Después, Arriero funciona sin conexión.',
      forbidden:
        'Los administradores abren el panel en un navegador. Esta app es para conductores, oficina y supervisores.',
    },
    ended: 'Tu sesión ha caducado.',
    endedHint: 'Puedes seguir trabajando. Escribe tu contraseña para enviarlo todo.',
    disabled: 'Tu cuenta está desactivada.',
    disabledHint: 'Tu trabajo sigue en este teléfono. Llama a la oficina y vuelve a entrar aquí.',
    again: 'Vuelve a entrar',
    later: 'Más tarde',
  },
});
