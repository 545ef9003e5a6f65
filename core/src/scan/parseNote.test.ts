import { describe, expect, it } from 'vitest';
import type { TextLine } from './layout/page';
import { linesOfText } from './layout/plainText';
import { parseNote } from './parseNote';
import { doubtfulFields, isBlank } from './recognition';

const parseText = (text: string) => parseNote(linesOfText(text));

/** Rotates each word's centre about the origin, as a skewed photo does. */
const rotateLines = (lines: TextLine[], angle: number): TextLine[] =>
  lines.map(({ words }) => ({
    angle,
    words: words.map(({ text, frame }) => {
      const [x, y] = [frame.left + frame.width / 2, frame.top + frame.height / 2];
      const height = frame.height + frame.width * Math.abs(Math.sin(angle));
      const left = x * Math.cos(angle) - y * Math.sin(angle) - frame.width / 2;
      const top = x * Math.sin(angle) + y * Math.cos(angle) - height / 2;
      return { text, frame: { left, top, width: frame.width, height } };
    }),
  }));

const CMR_1976 = `
1 Remitente (nombre, domicilio, país)          CMR Nº 458712
Cítricos del Júcar S.L.
Camí Vell 14
46600 Alzira, España

2 Consignatario (nombre, domicilio, país)      16 Porteador (nombre, domicilio, país)
Halles du Rhône SAS                            Transportes Ribera S.L.
8 rue du Marché                                Calle Mayor 1
69007 Lyon, Francia                            46980 Paterna, España

3 Lugar de entrega de la mercancía             17 Porteadores sucesivos
Lyon, Francia

4 Lugar y fecha de carga de la mercancía       18 Reservas y observaciones
Alzira, 07/01/2027

7 Número de bultos    8 Clase de embalaje    9 Naturaleza de la mercancía    11 Peso bruto, kg
26                    palés                  Naranjas                        22.400`;

const CMR_2007 = `
1 Sender (name, address, country)              CMR No 458712
Cítricos del Júcar S.L.
Camí Vell 14
46600 Alzira, Spain

2 Consignee (name, address, country)           6 Carrier (name, address, country)
Halles du Rhône SAS                            Transportes Ribera S.L.
8 rue du Marché                                Calle Mayor 1
69007 Lyon, France                             46980 Paterna, Spain

3 Taking over the goods                        7 Successive carriers
Place: Alzira
Date: 07/01/2027

4 Delivery of the goods                        8 Carrier's reservations
Place: Lyon

11 Number of packages    12 Method of packing    13 Nature of the goods    14 Gross weight in kg
26                       palés                   Naranjas                  22,400`;

const EXPECTED_CMR_FIELDS = {
  reference: '458712',
  date: '2027-01-07',
  shipper: {
    name: 'Cítricos del Júcar S.L.',
    address: 'Camí Vell 14',
    postcode: '46600',
    town: 'Alzira',
    country: 'ES',
  },
  consignee: {
    name: 'Halles du Rhône SAS',
    address: '8 rue du Marché',
    postcode: '69007',
    town: 'Lyon',
    country: 'FR',
  },
  load: { town: 'Alzira', country: 'ES' },
  unload: { town: 'Lyon', country: 'FR' },
  goods: [{ description: 'Naranjas', packages: 26, packaging: 'palés', grossKg: 22_400 }],
};

describe('a two-column CMR form', () => {
  it.each([
    ['1976', CMR_1976],
    ['2007', CMR_2007],
  ])('is read with the box numbers of the %s model', (_, text) => {
    expect(parseText(text).fields).toEqual(EXPECTED_CMR_FIELDS);
  });

  it.each([-0.06, 0.06])('is read when skewed by %f radians', (angle) => {
    expect(parseNote(rotateLines(linesOfText(CMR_1976), angle)).fields).toEqual(
      EXPECTED_CMR_FIELDS,
    );
  });
});

describe('a plain note', () => {
  it.each([
    'Remitente: Acme S.L.\nDestinatario: Frutas Sur',
    'Remitente: Acme S.L.; Destinatario: Frutas Sur',
    'Remitente: Acme S.L.      Destinatario: Frutas Sur',
    'REMITENTE\nAcme S.L.\n\nDESTINATARIO\nFrutas Sur',
    'Remitente - Acme S.L.\nDestinatario = Frutas Sur',
    'Rernitente: Acme S.L.\nDest1natario: Frutas Sur',
    'Cliente: Frutas Sur\nProveedor: Acme S.L.',
    'De: Acme S.L.\nPara: Frutas Sur',
    '**Sender:** Acme S.L.\n**Receiver:** Frutas Sur',
    'Expéditeur : Acme S.L.\nDestinataire : Frutas Sur',
    'Exp. : Acme S.L.\nDest. : Frutas Sur',
  ])('gives both parties of %j', (text) => {
    const { shipper, consignee } = parseText(text).fields;
    expect([shipper, consignee]).toEqual([{ name: 'Acme S.L.' }, { name: 'Frutas Sur' }]);
  });

  it.each([
    [
      'Lugar de carga: Ctra. Onda km 4, 12200 Onda (Castellón)',
      { address: 'Ctra. Onda km 4', postcode: '12200', town: 'Onda', country: 'ES' },
    ],
    [
      'Pickup address: Unit 4, Dock Road, Hull HU1 2AA',
      { address: 'Unit 4, Dock Road', postcode: 'HU1 2AA', town: 'Hull', country: 'GB' },
    ],
    ['Enlèvement : 40210 Labouheyre', { postcode: '40210', town: 'Labouheyre' }],
    ['Carga: 08/01/2027 07:30\nOrigen: Alzira', { town: 'Alzira' }],
    ['Carga: Alzira', { town: 'Alzira' }],
    ['Origen: Andorra (Teruel)', { town: 'Andorra', country: 'ES' }],
    ['Origen: Encamp, Andorra', { town: 'Encamp', country: 'AD' }],
    ['Origen: Níjar (AL)', { town: 'Níjar' }],
    ['Origen: Calle Mayor, SN, Onda', { address: 'Calle Mayor, SN', town: 'Onda' }],
    ['Origen: Torre-Pacheco (E) 07.01.2027', { town: 'Torre-Pacheco', country: 'ES' }],
    ['Origen: 69007 Lyon (F)', { postcode: '69007', town: 'Lyon', country: 'FR' }],
    [
      'Origen: 12200 Onda, Calle Mayor 5, B',
      { address: 'Calle Mayor 5', postcode: '12200', town: 'Onda' },
    ],
  ])('gives the loading place of %j', (text, expected) => {
    expect(parseText(text).fields.load).toEqual(expected);
  });

  it.each([
    'Mercancía: vino\nBultos: 20 palets\nPeso bruto: 16.500 kg',
    'Mercancía 1: 20 palets de vino, 16,5 t',
    'Carga: 20 palets de vino\nPeso neto: 15.000 kg\nPeso bruto: 16 500 kg',
    'Destino: Jerez\n20 palets de vino, 16.500 kg',
    'Descripción | Bultos | Embalaje | Peso (kg)\nvino | 20 | palets | 16,500',
  ])('gives the goods of %j', (text) => {
    expect(parseText(text).fields.goods).toEqual([
      { description: 'vino', packages: 20, packaging: 'palets', grossKg: 16_500 },
    ]);
  });

  it('does not read a label and the start of its value as a longer label', () => {
    const text = 'Remitente: Acme\nDirección: Ctra. Rute km 1,5, 14900 Lucena';
    expect(parseText(text).fields.shipper?.address).toBe('Ctra. Rute km 1,5');
  });

  it.each(['Ídem', 'el mismo', 'Same as above'])(
    "reads the place %j as its party's address",
    (text) => {
      const { load } = parseText(
        `Remitente: Acme S.L., Calle Mayor 5, Onda\nOrigen: ${text}`,
      ).fields;
      expect(load).toEqual({ address: 'Calle Mayor 5', town: 'Onda' });
    },
  );

  it('does not read the second word of a plate label as part of the plate', () => {
    expect(parseText('Truck reg 8890 HGF').fields.plate).toBe('8890 HGF');
  });

  it('prefers the loading date to other dates', () => {
    const text = 'Fecha: 5/1/27\nFecha de entrega: 11/01/2027\nFecha de carga: 8 de enero de 2027';
    expect(parseText(text).fields.date).toBe('2027-01-08');
  });

  it('tells the trailer plate from the truck plate', () => {
    expect(parseText('Matrículas: R 4410 BCK / 7305 LRB').fields).toMatchObject({
      plate: '7305 LRB',
      trailerPlate: 'R 4410 BCK',
    });
  });

  it("does not give the carrier's tax id to the shipper", () => {
    const text = 'Remitente: Acme\nTransportista: Ribera S.L.\nCIF: B12345674';
    expect(parseText(text).fields.shipper).toEqual({ name: 'Acme' });
  });

  it.each([
    '',
    'Remitente:\nDestinatario:\nLugar de entrega: ______\nMercancía:\nPeso bruto: ..... kg',
    '1 Sender (name, address, country)\n2 Consignee (name, address, country)',
    'Hola Juan, mañana cargas a las 8 en el almacén de siempre.',
  ])('gives no field for %j', (text) => {
    expect(isBlank(parseText(text))).toBe(true);
  });
});

describe('confidence', () => {
  it.each([
    ['Remitente: Acme\nCIF: B12345675', 'shipper.taxId'],
    ['Remitente: Fru7as Sur', 'shipper.name'],
    ['Peso bruto: 224.000 kg', 'goods.0.grossKg'],
    ['Peso bruto: 39.860 kg\nTara: 14.200 kg\nPeso neto: 25.660 kg', 'goods.0.grossKg'],
    ['Matrícula: 48Z1 MKD', 'plate'],
  ])('is low in %j for %s', (text, path) => {
    expect(doubtfulFields(parseText(text))).toEqual([path]);
  });

  it('is high for every field of a clean form', () => {
    expect(doubtfulFields(parseText(CMR_1976))).toEqual([]);
  });
});
