import { DECA_FIELDS, DECA_LABELS } from '@arriero/core/compliance/deca';
import {
  decaChanges,
  type DecaChange,
  type DecaVersion,
} from '@arriero/core/compliance/decaVersions';
import { formatMoment } from '@arriero/core/documents/format';
import type { Phrase } from '@arriero/core/documents/wording';
import preset from '@arriero/core/tailwindPreset.json' with { type: 'json' };
import type { Content, TableCell, TDocumentDefinitions } from 'pdfmake/interfaces';

const { ink, soft, line, tile, stop } = preset.theme.colors;

const TITLE = {
  es: 'Documento electrónico de control administrativo',
  en: 'Electronic administrative control document',
};
const VERSION = { es: 'Versión', en: 'Version' };
const CREATED = { es: 'Creado', en: 'Created' };
const MODIFIED = { es: 'Modificado', en: 'Modified' };
const REASON = { es: 'Motivo', en: 'Reason' };
const CHANGES = { es: 'Modificaciones', en: 'Changes' };
const CANCELLED = 'ANULADO · CANCELLED';
const INVALID = 'NO VÁLIDO · INVALID';
const NONE = '—';

const both = (phrase: Phrase, separator = ' '): Content[] =>
  typeof phrase === 'string'
    ? [phrase]
    : [phrase.es, { text: separator + phrase.en, color: soft, fontSize: 8, bold: false }];

const fact = (label: Phrase, value: string): Content => ({ text: [...both(label), `: ${value}`] });

const row = (label: Phrase, value: Content): TableCell[] => [
  { text: both(label, '\n'), bold: true, fillColor: tile },
  value,
];

const table = (body: TableCell[][]): Content => ({
  table: { widths: [140, 355], body },
  layout: { hLineColor: line, vLineColor: line },
  style: 'table',
});

const masthead = (number: string, first: DecaVersion, latest: DecaVersion): Content => ({
  columnGap: 16,
  columns: [
    [
      { text: `DeCA ${number}`, fontSize: 22, bold: true },
      { text: both(TITLE, '\n'), fontSize: 12, bold: true },
      { text: 'Orden FOM/2861/2012, art. 6', color: soft, margin: [0, 4, 0, 8] },
      fact(VERSION, String(latest.number)),
      fact(CREATED, formatMoment(first.issuedAt)),
      fact(MODIFIED, formatMoment(latest.issuedAt)),
      latest.cancelled ? { text: CANCELLED, color: stop, fontSize: 20, bold: true } : [],
    ],
    { width: 'auto', stack: latest.url ? [{ qr: latest.url, eccLevel: 'M', fit: 140 }] : [] },
  ],
});

const changeTable = ({ version, replaced }: DecaChange): Content =>
  table([
    row(VERSION, `${version.number} · ${formatMoment(version.issuedAt)}`),
    row(REASON, { stack: version.reasons.map((reason) => ({ text: both(reason) })) }),
    ...replaced.map(({ field, from, to }) =>
      row(DECA_LABELS[field], {
        stack: [
          {
            text: [
              { text: from || NONE, decoration: 'lineThrough' },
              { text: `  ${INVALID}`, bold: true, fontSize: 8 },
            ],
            color: stop,
          },
          to || NONE,
        ],
      }),
    ),
  ]);

/** The control document as `latest` has it, followed by what changed since the `earlier` ones. */
export function decaLayout(
  number: string,
  earlier: DecaVersion[],
  latest: DecaVersion,
): TDocumentDefinitions {
  const first = earlier[0] ?? latest;
  const changes = decaChanges([...earlier, latest]);
  return {
    pageSize: 'A4',
    language: 'es',
    info: {
      title: `DeCA ${number}`,
      creator: 'Arriero',
      creationDate: new Date(first.issuedAt),
      modDate: new Date(latest.issuedAt),
    },
    defaultStyle: { fontSize: 10, color: ink },
    styles: { table: { marginTop: 10 } },
    content: [
      masthead(number, first, latest),
      latest.url
        ? {
            text: latest.url,
            link: latest.url,
            fontSize: 8,
            color: soft,
            alignment: 'right',
            marginTop: 8,
          }
        : [],
      table(
        DECA_FIELDS.map((field) =>
          row(DECA_LABELS[field], { text: latest.data[field] || NONE, fontSize: 11 }),
        ),
      ),
      changes.length > 0 ? { text: both(CHANGES), fontSize: 13, bold: true, marginTop: 16 } : [],
      changes.map(changeTable),
    ],
  };
}
