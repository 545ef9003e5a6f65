import { createCanvas } from '@napi-rs/canvas';
import jsQR from 'jsqr';
import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { PNG } from 'pngjs';

// pdf.js takes the buffer for itself, so it is given a copy.
const open = (bytes: Uint8Array) => getDocument({ data: new Uint8Array(bytes) }).promise;

/** What a reader finds in a PDF. Each run of white space, line ends included, is one space. */
export async function readPdf(bytes: Uint8Array) {
  const pdf = await open(bytes);
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { items } = await page.getTextContent();
    const { fnArray } = await page.getOperatorList();
    const text = items.map((item: any) => item.str + (item.hasEOL ? ' ' : '')).join('');
    pages.push({
      text: text.replace(/\s+/g, ' '),
      images: fnArray.filter((operator) => operator === OPS.paintImageXObject).length,
      size: page.view.slice(2).map(Math.round),
    });
  }
  const { info } = await pdf.getMetadata();
  await pdf.destroy();
  return {
    pages,
    text: pages.map(({ text }) => text).join(' '),
    images: pages.reduce((sum, { images }) => sum + images, 0),
    info: info as Record<string, any>,
  };
}

export function qrCodeInPng(bytes: Buffer) {
  const { data, width, height } = PNG.sync.read(bytes);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

/** Scans a picture of the first page, as a camera would. */
export async function qrCodeInPdf(bytes: Uint8Array) {
  const pdf = await open(bytes);
  const page = await pdf.getPage(1);
  const viewport = page.getViewport({ scale: 3 });
  const canvas = createCanvas(viewport.width, viewport.height);
  await page.render({ canvas: canvas as any, viewport }).promise;
  await pdf.destroy();
  return qrCodeInPng(canvas.toBuffer('image/png'));
}
