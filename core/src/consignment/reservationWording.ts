import type { Language } from '../language';
import type { Reservation, ReservationReason } from './reservation';

/** One wording for the app, the panel and the documents: the signer reads what gets printed. */
export const REASON_WORDING: Record<ReservationReason, Record<Language, string>> = {
  goods_damaged: { es: 'Mercancía dañada', en: 'Goods damaged' },
  goods_wet: { es: 'Mercancía mojada', en: 'Goods wet' },
  goods_frozen: { es: 'Mercancía helada', en: 'Goods frozen' },
  goods_poor_state: { es: 'Mercancía en mal estado aparente', en: 'Goods visibly in poor state' },
  packaging_damaged: { es: 'Embalaje dañado', en: 'Packaging damaged' },
  packaging_inadequate: { es: 'Embalaje insuficiente', en: 'Packaging inadequate' },
  packaging_none: { es: 'Sin embalaje', en: 'No packaging' },
  count_differs: { es: 'El número de bultos no coincide', en: 'Package count differs' },
  weight_differs: { es: 'El peso no coincide', en: 'Weight differs' },
  trailer_differs: { es: 'El remolque no coincide', en: 'Trailer differs' },
  temperature: { es: 'Temperatura incorrecta', en: 'Wrong temperature' },
  seal: { es: 'Precinto roto, ausente o distinto', en: 'Seal broken, missing or different' },
  unchecked_loaded_by_sender: {
    es: 'Bultos y marcas sin comprobar: cargó el remitente',
    en: 'Count and marks not checked: loaded by the shipper',
  },
  unchecked_weather: {
    es: 'Bultos y marcas sin comprobar: mal tiempo',
    en: 'Count and marks not checked: bad weather',
  },
  unchecked_too_many: {
    es: 'Bultos y marcas sin comprobar: demasiados bultos',
    en: 'Count and marks not checked: too many packages',
  },
  unchecked_sealed: {
    es: 'Bultos y marcas sin comprobar: contenedor precintado',
    en: 'Count and marks not checked: sealed container',
  },
  open_vehicle: {
    es: 'Vehículo abierto y sin lona, acordado con el remitente',
    en: 'Open vehicle with no sheet, agreed with the shipper',
  },
  unprotected_from_weather: {
    es: 'Mercancía a la intemperie, a riesgo del remitente',
    en: "Goods exposed to the weather, at the shipper's risk",
  },
  loaded_by_sender: {
    es: 'Carga y estiba hechas por el remitente',
    en: 'Loaded and secured by the shipper',
  },
  loaded_by_driver_in_bad_weather: {
    es: 'Cargó el conductor, a petición, con tiempo que puede dañar la mercancía',
    en: 'Loaded by the driver, on request, in weather that may harm the goods',
  },
  unloaded_by_consignee: {
    es: 'Descarga hecha por el destinatario',
    en: 'Unloaded by the consignee',
  },
  unloaded_by_driver_in_bad_weather: {
    es: 'Descargó el conductor, a petición, en condiciones que pueden dañar la mercancía',
    en: 'Unloaded by the driver, on request, in conditions that may harm the goods',
  },
  goods_refused: { es: 'Mercancía rechazada', en: 'Goods refused' },
  nobody_present: { es: 'No hay nadie', en: 'Nobody present' },
  will_not_sign: { es: 'Se niega a firmar', en: 'Will not sign' },
  other: { es: 'Otro motivo', en: 'Other reason' },
};

/** The reason in each of `languages`, then the value found and the writer's own words. */
export function describeReservation(
  { reason, foundValue, text }: Pick<Reservation, 'reason' | 'foundValue' | 'text'>,
  ...languages: [Language, ...Language[]]
): string {
  if (reason === 'other') return text;
  const wording = languages.map((language) => REASON_WORDING[reason][language]).join(' / ');
  const stated = foundValue ? `${wording}: ${foundValue}` : wording;
  return text ? `${stated}. ${text}` : stated;
}

export const joinReservations = (entries: Reservation[]): string | null =>
  entries.map((entry) => describeReservation(entry, 'es', 'en')).join('\n') || null;
