import { createCanvas } from '@napi-rs/canvas';
import { chromium, type Browser } from '@playwright/test';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { Consignment } from '@arriero/core/consignment/consignment';
import {
  amendConsignment,
  assignConsignment,
  cancelConsignment,
} from '@arriero/core/consignment/officeRules';
import type { Terms } from '@arriero/core/consignment/terms';
import { renderEcmrHtml } from '@arriero/core/documents/ecmrHtml';
import { imagesOfEcmr } from '@arriero/core/documents/ecmrSigning';
import { LIMITS } from '@arriero/core/limits';
import { chromiumOptions, printToPdf } from '@arriero/dev/host/chromium';
import {
  assignedConsignment,
  dangerousGoodsLine,
  digestOf,
  drive,
  IVAN,
  LOADING,
  MORNING,
  refusalOf,
  reserve,
  sampleGoodsLine,
  sampleTerms,
  sign,
  startLoading,
  UNLOADING,
} from '../samples/consignments';
import { decodePdfQrCode, readPdf } from './readPdf';

let browser: Browser;
beforeAll(async () => {
  browser = await chromium.launch(chromiumOptions());
});
afterAll(() => browser.close());

/** A busy signature of the largest size that the pad stores, different for each `seed`. */
function scrawl(seed: number) {
  const canvas = createCanvas(420, 160);
  const pen = canvas.getContext('2d');
  Object.assign(pen, { fillStyle: '#E8F1FD', strokeStyle: '#12409E', lineWidth: 2.5 });
  pen.fillRect(0, 0, 420, 160);
  for (let x = 0; x < 420; x++) {
    pen.lineTo(x + 20 * Math.cos(x / 5), 80 + 75 * Math.sin(x / (6 + seed)));
  }
  pen.stroke();
  return canvas.toDataURL();
}

async function print(consignment: Consignment) {
  const fileIds = Object.values(imagesOfEcmr(consignment)).flat();
  const images = new Map(fileIds.map((fileId, at) => [fileId, scrawl(at)]));
  const bytes = await printToPdf(browser, renderEcmrHtml(consignment, images));
  return { bytes, ...(await readPdf(bytes)) };
}

const delivered = (terms: Partial<Terms> = {}) =>
  drive(assignedConsignment(terms), [...LOADING, ...UNLOADING]).consignment;

function expectAll(text: string, phrases: string[]) {
  for (const phrase of phrases) expect(text).toContain(phrase);
}

test('an international note holds what CMR article 6 asks for, on one A4 page', async () => {
  const consignment = delivered({
    priceCents: 125050,
    instructions: 'Despacho en La Jonquera',
    goodsLines: [sampleGoodsLine({ marks: 'Lote 27/004' })],
  });
  const pdf = await print(consignment);

  expect(pdf.pages).toMatchObject([{ images: 3, size: [595, 842] }]);
  expectAll(pdf.text, [
    'INTERNATIONAL CONSIGNMENT NOTE',
    'Sender Cítricos del Júcar S.L. NIF/VAT B76543214 Camí Vell 14, 46600 Alzira, ES',
    'Consignee Halles du Rhône SAS',
    'Carrier Transportes Ejemplo S.L.',
    'Taking over the goods Camí Vell 14, 46600 Alzira, ES',
    'Delivery of the goods 8 rue du Marché, 69007 Lyon, FR',
    'Lote 27/004 26 palés Naranjas 22 400 kg',
    'Carriage charges 1 250,50 €',
    'Despacho en La Jonquera',
    'Established in Alzira 07/01/2027 · N.º 2027-000142',
    'notwithstanding any clause to the contrary',
    'agree to issue this note in electronic form',
  ]);
  expect(pdf.text.replaceAll(' ', '')).toContain(consignment.signatures[0].contentHash);
  expect(await decodePdfQrCode(pdf.bytes)).toBe(consignment.copyUrl);
});

test('a domestic note is a carta de porte under Ley 15/2009', async () => {
  const { text } = await print(delivered({ unloadCountry: 'ES' }));
  expectAll(text, ['CARTA DE PORTE CONSIGNMENT NOTE', 'se rige por la Ley 15/2009']);
  expect(text).not.toContain('CMR');
});

test('dangerous goods are printed in their legal order, and count in the totals', async () => {
  const paint = sampleGoodsLine({
    description: 'Pintura',
    packages: 40,
    grossKg: 820.5,
    adrClass: '3',
    unNumber: '1263',
    packingGroup: 'II',
    tunnelCode: 'D/E',
  });
  const { text } = await print(delivered({ goodsLines: [sampleGoodsLine(), paint] }));
  expectAll(text, ['UN 1263 PINTURA, 3, II, (D/E)', 'Total 66 23 220,5 kg']);
});

test('a note with dangerous goods, two reservations and an amendment fits on one page', async () => {
  const assigned = assignedConsignment({ goodsLines: [sampleGoodsLine(), dangerousGoodsLine()] });
  const loaded = drive(assigned, [reserve(), ...LOADING, reserve({ text: '2 palés' })]).consignment;
  const decision = { at: MORNING, reason: 'Avería' };
  const amended = amendConsignment(loaded, { trailerPlate: 'R 1111 BBB' }, decision).consignment;

  const { pages } = await print(drive(amended, UNLOADING).consignment);
  expect(pages).toHaveLength(1);
});

test.each([8, 21, 60, LIMITS.goodsLines])(
  'a note of %i goods lines keeps its signatures together, cuts no row and leaves no page blank',
  async (length) => {
    const goodsLines = Array.from({ length }, (_, at) =>
      sampleGoodsLine({
        description: `Partida ${at} ${'naranja de mesa '.repeat(at % 9)}fin ${at}`,
      }),
    );
    const { pages, bytes } = await print(delivered({ goodsLines }));

    for (const { description } of goodsLines) {
      const row = `26 palés ${description} 22 400 kg`;
      expect(
        pages.filter(({ text }) => text.includes(row)),
        row,
      ).toHaveLength(1);
    }
    expect(pages.at(-1)!.images).toBe(3);
    for (const { text } of pages) expect(text).toMatch(/Partida|Goods received/);
    expect(bytes.length).toBeLessThanOrEqual(150_000);
  },
);

test('names in other alphabets, and names that look like markup, are printed as typed', async () => {
  const { shipper, consignee } = sampleTerms();
  const names = ["O'Neil & <Hijos>", '<script>document.write("")</script>', 'Иван Петров'];
  const assigned = assignedConsignment({
    shipper: { ...shipper, name: names[0] },
    consignee: { ...consignee, name: names[1] },
  });
  const number = '";}</style><b>7';
  const signing = [startLoading, sign('shipper'), sign('driver', { signerName: names[2] })];
  const { text } = await print(drive({ ...assigned, number }, signing).consignment);
  expectAll(text, [...names, 'Łukasz Żółć', `Carta de porte internacional ${number}`]);
});

test('each time carries its own offset across a border, midnight and a clock change', async () => {
  const timeline = {
    arrived_load: '2027-10-30T23:40:00.000+02:00',
    loading: '2027-10-31T02:50:00.000+02:00',
    in_transit: '2027-10-31T02:10:00.000+01:00',
    arrived_unload: '2027-10-31T09:15:00.000+00:00',
    delivered: '2027-10-31T10:45:00.000+00:00',
  };
  const { text } = await print({ ...delivered({ plannedDate: '2027-10-30' }), timeline });
  expectAll(text, [
    'Planned date: 30/10/2027',
    'Arrival: 30/10/2027 23:40 UTC+02:00',
    'Loading started: 31/10/2027 02:50 UTC+02:00',
    'Departure: 31/10/2027 02:10 UTC+01:00',
    'Arrival: 31/10/2027 09:15 UTC+00:00',
    'Delivery and departure: 31/10/2027 10:45 UTC+00:00',
  ]);
});

test("a signer's ID is masked, and a signature that was redone is left out", async () => {
  const { consignment } = drive(assignedConsignment(), [
    startLoading,
    sign('shipper', { signerName: 'Primer Intento' }),
    sign('shipper', { signerIdDoc: '48372615Z' }),
  ]);
  const { text, images } = await print(consignment);
  expectAll(text, ['ID: ***7261**', 'LOADING · NOT DELIVERED', 'Goods received Sin firmar']);
  expect(text).not.toMatch(/48372615|Primer Intento/);
  expect(images).toBe(1);
});

test('the note says which reservations came after which signature, and shows their photos', async () => {
  const { consignment } = drive(assignedConsignment(), [
    startLoading,
    reserve({ reason: 'count_differs', foundValue: '25', raisedBy: 'shipper' }),
    sign('shipper'),
    reserve({ text: '2 palés', photoFileIds: [digestOf('left'), digestOf('right')] }),
    sign('driver'),
  ]);
  const { text, images } = await print(consignment);
  expectAll(text, ['Package count differs: 25', 'Shipper, at loading', 'R2 · 2/2']);
  expect(text.match(/Added after the signature of: .*?\)/g)).toEqual([
    'Added after the signature of: Łukasz Żółć (22)',
  ]);
  expect(text.match(/Signed before: \S+/g)).toEqual(['Signed before: R2']);
  expect(images).toBe(4);
});

test('amendments stand beside the old values, and a relief driver signs beside the first', async () => {
  const decision = { at: MORNING, reason: 'Avería' };
  const loaded = drive(assignedConsignment(), LOADING).consignment;
  const changes = { trailerPlate: 'R 1111 BBB', unloadAddress: '2 quai Perrache' };
  const amended = amendConsignment(loaded, changes, decision).consignment;
  const relieved = assignConsignment(amended, IVAN, decision).consignment;

  const pdf = await print(drive(relieved, [sign('driver'), ...UNLOADING], IVAN).consignment);
  expectAll(pdf.text, [
    'R 5678 BCD → R 1111 BBB · Avería',
    '8 rue du Marché, 69007 Lyon, FR → 2 quai Perrache, 69007 Lyon, FR',
    'Ana Ruiz → Иван Петров',
  ]);
  expect(pdf.text).toMatch(/Carrier's signature Ana Ruiz .* Иван Петров .* Goods received/);
  expect(pdf.images).toBe(4);
  expect(pdf.bytes.length).toBeLessThanOrEqual(150_000);
});

test('a cancelled note keeps its signatures and reservations, marked as not delivered', async () => {
  const refused = drive(assignedConsignment(), [...LOADING, reserve({ reason: 'goods_refused' })]);
  const decision = { at: MORNING, reason: 'Vuelve a origen' };
  const { text, images } = await print(
    cancelConsignment(refused.consignment, decision).consignment,
  );
  expectAll(text, ['CANCELLED · NOT DELIVERED', 'Vuelve a origen', 'Goods refused']);
  expect(images).toBe(2);
});

test('a note is never printed with a signature missing', () => {
  expect(refusalOf(() => renderEcmrHtml(delivered(), new Map())).code).toBe('file_missing');
});
