import type { Amendment, Consignment } from '../consignment/consignment';
import { adrEntry, goodsTotals, type GoodsLine } from '../consignment/goods';
import { formatAddress, isDomestic, placeOf } from '../consignment/places';
import { signerRoleSchema } from '../consignment/signature';
import type { Party } from '../consignment/terms';
import { box, type PossibleEntry } from './boxes';
import { printedReservation, signatureBox } from './ecmrSigning';
import {
  formatDay,
  formatEuros,
  formatMoment,
  formatQuantity,
  formatWeight,
  partyLines,
} from './format';
import { inBoth, REGIMES, STATUS_STAMPS, SUBJECT_WORDING, WORDS, type Wording } from './wording';

const party = (source: Party): PossibleEntry[] =>
  partyLines(source).map((value) => ({
    value,
    tone: value === source.name ? 'strong' : undefined,
  }));

const moment = (label: Wording, instant: string | undefined): PossibleEntry => ({
  label,
  value: instant && formatMoment(instant),
});

/** Each change to one value, with what it replaced. */
const amendmentsTo = (subject: Amendment['subject'], { amendments }: Consignment) =>
  amendments
    .filter((amendment) => amendment.subject === subject)
    .map(({ from, to, reason, at }): PossibleEntry => {
      const change = `${from || '—'} → ${to || '—'}`;
      const value = [change, reason, formatMoment(at)].filter(Boolean).join(' · ');
      return { label: WORDS.amendment, value, tone: 'warning' };
    });

function partiesAndPlaces(note: Consignment) {
  const { timeline, contractingShipper, plannedDeliveryDate } = note;
  return [
    box(1, [
      ...party(note.shipper),
      {
        label: WORDS.contractingShipper,
        value: contractingShipper && partyLines(contractingShipper).join(' · '),
      },
    ]),
    box(2, party(note.consignee)),
    box(3, [
      { value: formatAddress(placeOf(note, 'load')), tone: 'strong' },
      { label: WORDS.plannedDate, value: formatDay(note.plannedDate) },
      moment(WORDS.arrival, timeline.arrived_load),
      moment(WORDS.loadingStarted, timeline.loading),
      moment(WORDS.departure, timeline.in_transit),
    ]),
    box(4, [
      { value: formatAddress(placeOf(note, 'unload')), tone: 'strong' },
      ...amendmentsTo('unloadPlace', note),
      { label: WORDS.plannedDate, value: plannedDeliveryDate && formatDay(plannedDeliveryDate) },
      moment(WORDS.arrival, timeline.arrived_unload),
      moment(WORDS.delivery, timeline.delivered),
    ]),
    box(5, [{ value: note.instructions }]),
  ];
}

function carriage(note: Consignment) {
  const amendable = (subject: Amendment['subject'], value: string | null): PossibleEntry[] => [
    { label: SUBJECT_WORDING[subject], value: value || '—', tone: 'strong' },
    ...amendmentsTo(subject, note),
  ];
  return [
    box(6, [
      ...party(note.carrier),
      ...amendable('vehicle', note.plate),
      ...amendable('trailer', note.trailerPlate),
      ...amendable('driver', note.driverName),
    ]),
    box(7),
    box(9),
  ];
}

function goods(lines: GoodsLine[]) {
  const totals = goodsTotals(lines);
  return {
    lines: lines.map((line) => ({
      marks: line.marks,
      packages: formatQuantity(line.packages),
      packaging: line.packaging,
      description: line.description,
      adr: adrEntry(line),
      weight: formatWeight(line.grossKg),
    })),
    totalPackages: formatQuantity(totals.packages),
    totalWeight: formatWeight(totals.grossKg),
  };
}

const particulars = ({ priceCents, contractReference, reference, specialPermit }: Consignment) => [
  box(17, [
    { value: priceCents === null ? null : formatEuros(priceCents), tone: 'strong' },
    { label: WORDS.contract, value: contractReference },
  ]),
  box(18, [
    { label: WORDS.reference, value: reference },
    { label: WORDS.specialPermit, value: specialPermit },
  ]),
  box(19),
];

/** The note is made out where the goods are loaded, on the day that it is first signed. */
function buildIssueBox({ number, loadTown, loadAddress, signatures, plannedDate }: Consignment) {
  const day = formatDay(signatures[0]?.signedAt ?? plannedDate);
  // This box shares a page with the signatures, and not every print service renders page footers.
  return box(21, [
    { value: loadTown || loadAddress, tone: 'strong' },
    { value: `${day} · N.º ${number}` },
  ]);
}

/** All that the e-CMR says. The PDF prints it, and a signer reads it on the pad. */
export function ecmrOf(consignment: Consignment) {
  const domestic = isDomestic(consignment);
  const { title, clause, electronicForm } = REGIMES[domestic ? 'domestic' : 'international'];
  const agreement = inBoth(
    (language) => `${electronicForm[language]} ${WORDS.procedures[language]}`,
  );
  const { cancelled } = consignment.timeline;
  return {
    title,
    domestic,
    number: consignment.number,
    stamp: {
      wording: STATUS_STAMPS[consignment.status],
      delivered: consignment.status === 'delivered',
      detail: [cancelled && formatMoment(cancelled), consignment.cancelReason]
        .filter(Boolean)
        .join(' · '),
    },
    copyUrl: consignment.copyUrl,
    partiesAndPlaces: partiesAndPlaces(consignment),
    carriage: carriage(consignment),
    reservations: consignment.reservationEntries.map((entry) =>
      printedReservation(consignment, entry),
    ),
    goods: goods(consignment.goodsLines),
    agreement: box(16, [{ value: agreement, tone: 'fine' }]),
    particulars: particulars(consignment),
    law: box(20, [{ value: clause, tone: 'fine' }]),
    issue: buildIssueBox(consignment),
    signatureBoxes: signerRoleSchema.options.map((role) => signatureBox(consignment, role)),
  };
}
export type Ecmr = ReturnType<typeof ecmrOf>;
