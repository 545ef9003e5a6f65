import { defineTexts } from '@/i18n/defineTexts';

export const navigation = defineTexts({
  en: {
    navigate: 'Navigate',
    to: { load: 'Navigate to load', unload: 'Navigate to unload' },
    noCoordinates: 'This place has no coordinates. Copy its address into your navigator.',
    copyAddress: 'Copy address',
    copied: 'Address copied',
    failed: {
      title: 'No navigator opened',
      message: 'Install a maps app, or choose another navigator in My account.',
    },
    section: 'On the road',
    navigator: 'Navigator',
    forCars: 'Car routes: watch for height and weight limits',
    forTrucks: 'Truck routes',
    askedOnce: 'Android asks which one; choose “Always”',
    apps: {
      google: 'Google Maps',
      apple: 'Apple Maps',
      waze: 'Waze',
      sygic: 'Sygic Truck',
      geo: 'Another navigator',
    },
  },
  es: {
    navigate: 'Navegar',
    to: { load: 'Navegar a la carga', unload: 'Navegar a la descarga' },
    noCoordinates: 'Este lugar no tiene coordenadas. Copia la dirección en tu navegador.',
    copyAddress: 'Copiar dirección',
    copied: 'Dirección copiada',
    failed: {
      title: 'No se abre ningún navegador',
      message: 'Instala una app de mapas o elige otro navegador en Mi cuenta.',
    },
    section: 'En ruta',
    navigator: 'Navegador GPS',
    forCars: 'Rutas de coche: ojo con el gálibo y el peso',
    forTrucks: 'Rutas para camión',
    askedOnce: 'Android pregunta cuál; elige «Siempre»',
    apps: {
      google: 'Google Maps',
      apple: 'Mapas de Apple',
      waze: 'Waze',
      sygic: 'Sygic Truck',
      geo: 'Otro navegador',
    },
  },
});
