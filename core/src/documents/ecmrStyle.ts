import { html } from '@remix-run/html-template';
import preset from '../../tailwindPreset.json';

const { ink, soft, rule, tile, ok, stop, pen, pad } = preset.theme.colors;

/** Every character as an escape, so that no text can end the string or the style sheet. */
const cssString = (text: string) =>
  `"${[...text].map((character) => `\\${character.codePointAt(0)?.toString(16)}`).join('')}"`;

/** The form is printed in one colour and filled in another, as the paper one is. */
export const ecmrStyle = (footer: string) => html.raw`<style>
  @page {
    size: A4;
    margin: 10mm 10mm 12mm;
    font: 7pt Helvetica, Arial, sans-serif;
    color: ${soft};
    @bottom-left { content: ${cssString(footer)}; }
    @bottom-right { content: "Arriero · " counter(page) " / " counter(pages); }
  }
  * { box-sizing: border-box; margin: 0; }
  body {
    padding: 0 1px;
    font: 9pt/1.2 Helvetica, Arial, sans-serif;
    color: ${ink};
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
  }
  i, em { font-style: normal; }
  i { font-weight: normal; }
  i::before { content: "/ "; }
  :is(h1, th, .fine, .stamp, .copy) i { display: block; }
  :is(h1, th, .fine, .stamp, .copy) i::before { content: none; }
  p > span { white-space: pre-line; }
  small, figcaption { font-size: 7pt; font-weight: normal; color: ${soft}; }
  code { display: block; width: 32.5ch; font-family: inherit; font-size: 7pt; }
  .strong, .totals, :is(td, .reservation) .warning { font-weight: bold; }
  .warning, .warning small { color: ${stop}; }
  .fine { font-size: 7pt; }
  .fine i { margin-top: 0.7mm; color: ${soft}; }

  .part { border: solid ${pen}; border-width: 1px 0 0 1px; }
  body > * + * { margin-top: 1.2mm; }
  .row, .column { display: flex; }
  .row > * { flex: 1 1 0; min-width: 0; }
  .column { flex-direction: column; }
  .column > * { flex-grow: 1; }
  .law > :last-child { flex: 0 0 calc(100% / 3); }
  .whole, .reservation, .annex, tr, figure { break-inside: avoid; }
  section { min-height: 10mm; padding: 1.3mm 2mm 1.4mm; border: solid ${pen}; border-width: 0 1px 1px 0; }
  h2 { display: flex; align-items: baseline; margin-bottom: 0.8mm; font-size: 7pt; color: ${pen}; text-align: left; }
  h2 b { flex: none; margin-right: 1.5mm; font-size: 10pt; line-height: 1; }

  .masthead { display: flex; flex-grow: 0; justify-content: space-between; padding: 2.5mm 2mm 2mm 3mm; }
  h1 { font-size: 9.5pt; color: ${pen}; text-transform: uppercase; }
  h1 i { font-size: 8pt; }
  .number { margin: 3mm 0; font-size: 15pt; font-weight: bold; }
  .number em { margin-right: 1mm; padding: 1mm 3mm; border: 2px solid; border-radius: 50%; font-size: 13pt; color: ${pen}; }
  .stamp { display: inline-block; margin-bottom: 1mm; padding: 1mm 2mm; border: 2px solid; font-size: 8pt; font-weight: bold; text-transform: uppercase; }
  .delivered { color: ${ok}; }
  .copy { flex: 0 0 28mm; text-align: center; line-height: 1.15; }
  .copy svg { display: block; width: 28mm; height: 28mm; }

  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 1mm 2mm; border: 1px solid ${pen}; vertical-align: top; }
  th { padding-top: 1.4mm; }
  th:nth-child(1) { width: 18%; }
  th:nth-child(2) { width: 12%; }
  th:nth-child(3), th:nth-child(5) { width: 14%; }
  tr:nth-last-child(n + 3) td { border-bottom-color: ${rule}; }
  .figure { text-align: right; }
  .totals { background: ${tile}; break-before: avoid; }

  .reservation { display: flex; }
  .reservation p { display: inline-block; margin-right: 3mm; }
  .reservation > b { flex: 0 0 8mm; }
  .reservation + .reservation { margin-top: 1mm; padding-top: 1mm; border-top: 1px solid ${rule}; }
  .ink { height: 20mm; margin: 1mm 0; padding: 1mm; background: ${pad}; line-height: 18mm; text-align: center; color: ${soft}; }
  img { display: block; width: 100%; height: 100%; object-fit: contain; }

  .annex { padding-top: 4mm; }
  .annex figure { display: inline-block; width: 33.33%; padding: 1mm; text-align: center; }
  .annex img { height: 46mm; background: ${tile}; }
</style>`;
