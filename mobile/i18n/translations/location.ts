import { defineTexts } from '@/i18n/defineTexts';

export const location = defineTexts({
  en: {
    title: 'Your location',
    summary: 'What is recorded, and your rights',
    intro: 'So that the office knows where a load is without calling you.',
    continue: 'Continue',
    notice: {
      what: {
        title: 'What is recorded',
        text: 'Your position every minute or every {{metres}} m, and where each signature is taken.',
      },
      when: {
        title: 'When',
        text: 'Only while Arriero is on screen and a consignment is loading or in transit. Never in the background.',
      },
      who: {
        title: 'Who sees it',
        text: 'Your company’s office, supervisors and administrators. Clients and other drivers cannot follow you.',
      },
      howLong: {
        title: 'For how long',
        text: 'Positions are erased after {{days}} days. The place of a signature stays with its record.',
      },
      rights: {
        title: 'Your rights',
        text: 'Your company holds this data under your work contract. You can ask it for access, correction, restriction or erasure, and complain to the data protection authority (AEPD).',
      },
      choice: {
        title: 'If you say no',
        text: 'Your phone asks for your permission. Without it you can still sign and deliver.',
      },
    },
    sharing: 'Sharing your position with the office.',
    queued: 'Saving your position to send later.',
    searching: 'Sharing is on. Waiting for GPS.',
    notShared: 'Positions are not shared.',
    access: {
      undetermined: 'Tap to allow location.',
      denied: 'Allow location in settings.',
      approximate: 'Allow precise location in settings.',
      servicesOff: 'Turn on the phone’s location in settings.',
    },
  },
  es: {
    title: 'Tu ubicación',
    summary: 'Qué se registra y tus derechos',
    intro: 'Para que la oficina sepa dónde va la carga sin tener que llamarte.',
    continue: 'Continuar',
    notice: {
      what: {
        title: 'Qué se registra',
        text: 'Tu posición cada minuto o cada {{metres}} m, y el lugar de cada firma.',
      },
      when: {
        title: 'Cuándo',
        text: 'Solo con Arriero en pantalla y un porte en carga o en ruta. Nunca en segundo plano.',
      },
      who: {
        title: 'Quién la ve',
        text: 'La oficina, los supervisores y los administradores de tu empresa. Ni los clientes ni otros conductores pueden seguirte.',
      },
      howLong: {
        title: 'Cuánto tiempo',
        text: 'Las posiciones se borran a los {{days}} días. El lugar de una firma se conserva con su registro.',
      },
      rights: {
        title: 'Tus derechos',
        text: 'Tu empresa trata estos datos por tu contrato de trabajo. Puedes pedirle acceso, rectificación, limitación o supresión, y reclamar ante la AEPD.',
      },
      choice: {
        title: 'Si dices que no',
        text: 'El teléfono te pide permiso. Sin él puedes firmar y entregar igual.',
      },
    },
    sharing: 'La oficina recibe tu posición.',
    queued: 'Tu posición se enviará más tarde.',
    searching: 'Ubicación activa. Esperando al GPS.',
    notShared: 'Tu posición no se comparte.',
    access: {
      undetermined: 'Toca para permitir la ubicación.',
      denied: 'Permite la ubicación en ajustes.',
      approximate: 'Permite la ubicación precisa en ajustes.',
      servicesOff: 'Activa la ubicación del teléfono en ajustes.',
    },
  },
});
