import { html } from '@remix-run/html-template';
import { renderSVG } from 'uqr';
import type { Consignment } from '../consignment/consignment';
import { Refusal } from '../refusal';
import { heading, type Box, type Entry, type Heading } from './boxes';
import { ecmrOf, type Ecmr } from './ecmr';
import type { PrintedReservation, SignatureBox } from './ecmrSigning';
import { ecmrStyle } from './ecmrStyle';
import { WORDS, type Phrase } from './wording';

/** A `data:` address for each file that `imagesOfEcmr` names. */
export type InlineImages = ReadonlyMap<string, string>;

function image(fileId: string, images: InlineImages) {
  const source = images.get(fileId);
  if (!source) throw new Refusal('file_missing', `The note cannot be printed without ${fileId}`);
  return html`<img src="${source}" alt="" />`;
}

const both = (phrase: Phrase) =>
  typeof phrase === 'string' ? phrase : html`${phrase.es} <i lang="en">${phrase.en}</i>`;

const title = ({ number, label }: Heading) =>
  html`<h2><b>${number}</b><span>${both(label)}</span></h2>`;

const line = ({ label, value, tone }: Entry) =>
  html`<p class="${tone}">
    ${label && html`<small>${both(label)}:</small>`} <span>${both(value)}</span>
  </p>`;

const plainBox = (box: Box) => html`<section>${title(box)}${box.entries.map(line)}</section>`;

const copyCode = (url: string) =>
  html`<figure class="copy">
    ${html.raw`${renderSVG(url, { ecc: 'M', border: 2, pixelSize: 1 })}`}
    <figcaption>${both(WORDS.copy)}</figcaption>
  </figure>`;

const masthead = ({ title, domestic, number, stamp, copyUrl }: Ecmr) =>
  html`<section class="masthead">
    <div>
      <h1>${both(title)}</h1>
      <p class="number">${domestic ? null : html`<em>CMR</em>`} ${number}</p>
      <p class="stamp ${stamp.delivered ? 'delivered' : 'warning'}">${both(stamp.wording)}</p>
      <p class="warning">${stamp.detail}</p>
    </div>
    ${copyUrl && copyCode(copyUrl)}
  </section>`;

const reservation = ({ mark, entries }: PrintedReservation) =>
  html`<div class="reservation">
    <b class="warning">${mark}</b>
    <div>${entries.map(line)}</div>
  </div>`;

const reservationsBox = ({ reservations }: Ecmr) =>
  html`<section>
    ${title(heading(8))}
    ${reservations.length > 0 ? reservations.map(reservation) : line({ value: WORDS.noReservations })}
  </section>`;

const GOODS_COLUMNS = ([10, 11, 12, 13, 14] as const).map(heading);

const goodsTable = ({ goods }: Ecmr) =>
  html`<table>
    <thead>
      <tr>
        ${GOODS_COLUMNS.map((column) => html`<th>${title(column)}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${goods.lines.map(
        ({ marks, packages, packaging, description, adr, weight }) =>
          html`<tr>
            <td>${marks}</td>
            <td class="figure">${packages}</td>
            <td>${packaging}</td>
            <td>${description}${adr && line({ label: 'ADR', value: adr, tone: 'warning' })}</td>
            <td class="figure">${weight}</td>
          </tr>`,
      )}
      <tr class="totals">
        <td>Total</td>
        <td class="figure">${goods.totalPackages}</td>
        <td colspan="2"></td>
        <td class="figure">${goods.totalWeight}</td>
      </tr>
    </tbody>
  </table>`;

const signatureBox = (box: SignatureBox, images: InlineImages) =>
  html`<section>
    ${title(box)}
    ${box.signatures.length === 0 ? html`<p class="ink">${both(WORDS.unsigned)}</p>` : null}
    ${box.signatures.map(
      ({ imageFileId, entries, contentHash }) =>
        html`<p class="ink">${image(imageFileId, images)}</p>
          ${entries.map(line)}
          <p><small>${both(WORDS.contentHash)}:</small><code>${contentHash}</code></p>`,
    )}
  </section>`;

function photoAnnex({ reservations }: Ecmr, images: InlineImages) {
  const photos = reservations.flatMap(({ mark, photoFileIds }) =>
    photoFileIds.map(
      (fileId, at) =>
        html`<figure>
          ${image(fileId, images)}
          <figcaption>${mark} · ${at + 1}/${photoFileIds.length}</figcaption>
        </figure>`,
    ),
  );
  if (photos.length === 0) return null;
  return html`<div class="annex">
    <h2><span>${both(WORDS.photoAnnex)}</span></h2>
    ${photos}
  </div>`;
}

/** The note as it stands, as a page for a printer. The `html` tag escapes every value. */
export function renderEcmrHtml(consignment: Consignment, images: InlineImages): string {
  const note = ecmrOf(consignment);
  const name = `${note.title.es} ${note.number}`;
  const page = html`<!doctype html>
    <html lang="es">
      <head>
        <meta charset="utf-8" />
        <title>${name}</title>
        ${ecmrStyle(name)}
      </head>
      <body>
        <div class="part row">
          <div class="column">${note.partiesAndPlaces.map(plainBox)}</div>
          <div class="column">${masthead(note)}${note.carriage.map(plainBox)}</div>
        </div>
        <div class="part">${reservationsBox(note)}</div>
        ${goodsTable(note)}
        <div class="part whole">
          ${plainBox(note.agreement)}
          <div class="row">${note.particulars.map(plainBox)}</div>
        </div>
        <div class="part whole">
          <div class="row law">${plainBox(note.law)}${plainBox(note.issue)}</div>
          <div class="row">${note.signatureBoxes.map((box) => signatureBox(box, images))}</div>
        </div>
        ${photoAnnex(note, images)}
      </body>
    </html>`;
  return String(page);
}
