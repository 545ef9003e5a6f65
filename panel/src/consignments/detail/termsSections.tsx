import type { Consignment } from '@arriero/core/consignment/consignment';
import { adrEntry, goodsTotals, type GoodsLine } from '@arriero/core/consignment/goods';
import { formatAddress, PARTY_BY_STOP, placeOf, type Stop } from '@arriero/core/consignment/places';
import type { Party } from '@arriero/core/consignment/terms';
import { formatCoordinates } from '@arriero/core/directory/coordinates';
import { useTranslation } from 'react-i18next';
import { DescriptionList } from '../../common/DescriptionList';
import { FilePreview } from '../../common/FilePreview';
import { Section } from '../../common/Page';
import { Table, TwoLineCell, type Column } from '../../common/Table';
import { joinParts, useFormat } from '../../i18n/format';

const PartySummary = ({ party }: { party: Party }) => (
  <TwoLineCell
    primary={party.name && <b>{party.name}</b>}
    secondary={party.name && joinParts(party.taxId, formatAddress(party))}
  />
);

export function StopSection({ consignment, stop }: { consignment: Consignment; stop: Stop }) {
  const { t } = useTranslation();
  const format = useFormat();
  const role = PARTY_BY_STOP[stop];
  const place = placeOf(consignment, stop);
  const date = stop === 'load' ? consignment.plannedDate : consignment.plannedDeliveryDate;
  const arrivedAt = consignment.timeline[`arrived_${stop}`];
  return (
    <Section title={t(`consignments.stops.${stop}`)}>
      <DescriptionList
        items={[
          [t(`fields.${role}`), <PartySummary party={consignment[role]} />],
          [t(`consignments.places.${stop}`), place.address ? formatAddress(place) : '–'],
          [t('fields.coordinates'), formatCoordinates(place) || t('consignments.noNavigation')],
          [t('fields.contactName'), joinParts(place.contactName, place.contactPhone)],
          [t('fields.date'), date && format.date(date)],
          [t('audit.actions.arrived'), arrivedAt && format.dateTime(arrivedAt)],
        ]}
      />
    </Section>
  );
}

export function GoodsSection({ goodsLines }: { goodsLines: GoodsLine[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const totals = goodsTotals(goodsLines);
  const columns: Column<GoodsLine>[] = [
    {
      title: t('fields.description'),
      kind: 'wide',
      cell: (line) => (
        <TwoLineCell
          primary={joinParts(line.description, line.marks)}
          secondary={line.adrClass && <b className="text-stop">ADR · {adrEntry(line)}</b>}
        />
      ),
    },
    {
      title: t('fields.packages'),
      cell: ({ packages, packaging }) => `${format.number(packages)} ${packaging}`,
      kind: 'numeric',
    },
    { title: t('fields.grossKg'), cell: ({ grossKg }) => format.number(grossKg), kind: 'numeric' },
  ];
  const summary = joinParts(
    t('consignments.packages', { count: totals.packages }),
    format.kg(totals.grossKg),
  );
  return (
    <Section title={t('consignments.goods')} actions={goodsLines.length > 1 && <b>{summary}</b>}>
      <Table
        label={t('consignments.goods')}
        columns={columns}
        rows={goodsLines}
        empty={t('consignments.noGoods')}
      />
    </Section>
  );
}

export function TransportSection({ consignment }: { consignment: Consignment }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { contractingShipper, priceCents, scanFileId } = consignment;
  const paperNoteLabel = t('consignments.paperNote');
  return (
    <Section title={t('consignments.transport')}>
      <DescriptionList
        items={[
          [t('fields.driver'), consignment.driverName ?? '–'],
          [t('fields.vehicle'), consignment.plate || '–'],
          [t('fields.trailer'), consignment.trailerPlate],
          [t('fields.reference'), consignment.reference],
          [
            t('fields.contractingShipper'),
            contractingShipper && <PartySummary party={contractingShipper} />,
          ],
          [t('fields.price'), priceCents !== null && format.money(priceCents)],
          [t('fields.contractReference'), consignment.contractReference],
          [t('fields.specialPermit'), consignment.specialPermit],
          [t('fields.instructions'), consignment.instructions],
          [
            paperNoteLabel,
            scanFileId && <FilePreview fileId={scanFileId} title={paperNoteLabel} />,
          ],
        ]}
      />
    </Section>
  );
}
