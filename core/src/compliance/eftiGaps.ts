import type { Consignment } from '../consignment/consignment';
import { placeOf, type Address } from '../consignment/places';
import type { SignerRole } from '../consignment/signature';
import type { Wording } from '../documents/wording';
import { contractingShipperOf } from './deca';
import { countryOfPlate, packageCodeOf } from './eftiValues';

const isWhole = ({ address, postcode, town, country }: Address) =>
  address && postcode && town && country;

/**
 * Data that the road subsets (EU01, EU03, EU05a, ES01) call mandatory and this export lacks.
 * The schema cannot tell: an empty document validates.
 */
export function missingFromEfti(consignment: Consignment): Wording[] {
  const { carrier, consignee, goodsLines, plate, trailerPlate, signatures } = consignment;
  const consignor = contractingShipperOf(consignment);
  const signed = (role: SignerRole) => signatures.some((signature) => signature.role === role);
  const checks: [isPresent: unknown, es: string, en: string][] = [
    [isWhole(carrier), 'dirección completa del transportista', "carrier's full address"],
    [signed('driver'), 'firma del transportista', "carrier's signature"],
    [consignor.taxId, 'NIF del cargador contractual', "contracting shipper's tax id"],
    [
      isWhole(consignor),
      'dirección completa del cargador contractual',
      "contracting shipper's full address",
    ],
    [
      signed('shipper') && !consignment.contractingShipper,
      'firma del cargador contractual',
      "contracting shipper's signature",
    ],
    [consignee.name, 'nombre del destinatario', "consignee's name"],
    [isWhole(consignee), 'dirección completa del destinatario', "consignee's full address"],
    [signed('consignee'), 'firma del destinatario', "consignee's signature"],
    [isWhole(placeOf(consignment, 'load')), 'dirección completa de carga', 'full loading address'],
    [
      isWhole(placeOf(consignment, 'unload')),
      'dirección completa de entrega',
      'full delivery address',
    ],
    [consignment.plannedDeliveryDate, 'fecha prevista de entrega', 'planned delivery date'],
    [goodsLines.length > 0, 'mercancía', 'goods'],
    [goodsLines.every(({ marks }) => marks), 'marcas de los bultos', 'package marks'],
    [
      goodsLines.every(({ packaging }) => packageCodeOf(packaging)),
      'código del embalaje',
      'package type code',
    ],
    [
      goodsLines.every(({ adrClass, unNumber }) => !adrClass || unNumber),
      'número ONU',
      'UN number',
    ],
    [plate, 'matrícula del vehículo', 'vehicle plate'],
    [countryOfPlate(plate), 'país de matrícula del vehículo', "vehicle's country of registration"],
    [
      !trailerPlate || countryOfPlate(trailerPlate),
      'país de matrícula del remolque',
      "trailer's country of registration",
    ],
    // Arriero has no field for these three.
    [!trailerPlate, 'categoría del remolque', 'trailer category'],
    [false, 'código del tipo de vehículo', 'vehicle type code'],
    [
      false,
      'provincia y número de portal por separado',
      'province and building number as separate fields',
    ],
  ];
  return checks.filter(([isPresent]) => !isPresent).map(([, es, en]) => ({ es, en }));
}
