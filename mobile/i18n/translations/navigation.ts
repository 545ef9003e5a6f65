import { defineTexts } from '@/i18n/defineTexts';

export const navigation = defineTexts({
  en: {
    navigate: 'Navigate',
    to: { load: 'Navigate to load', unload: 'Navigate to unload' },
    noCoordinates: 'This place has no coordinates. Copy its address into your navigator.',
    copyAddress: 'Copy address',
    copied: 'Address copied',
    openForAddress: 'No coordinates. Open the consignment to copy the address.',
    section: 'On the road',
    navigator: 'Navigator',
    forCars: 'Car routes',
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
    openForAddress: 'Sin coordenadas. Abre el porte para copiar la dirección.',
    section: 'En ruta',
    navigator: 'Navegador GPS',
    forCars: 'Rutas para coche',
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
