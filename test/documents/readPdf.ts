import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { createCanvas } from '@napi-rs/canvas';
import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// By default zxing-wasm downloads its WebAssembly binary from a CDN.
const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasmPath).buffer } });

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

export async function decodeQrCode(image: Buffer): Promise<string> {
  const [qrCode] = await readBarcodes(image, { formats: ['QRCode'] });
  if (!qrCode) throw new Error('No QR code found in image');
  return qrCode.text;
}

/** Renders the first page to an image and decodes its QR code. */
export async function decodePdfQrCode(bytes: Uint8Array) {
  const pdf = await open(bytes);
  const page = await pdf.getPage(1);
  const viewport = page.getViewport({ scale: 3 });
  const canvas = createCanvas(viewport.width, viewport.height);
  await page.render({ canvas: canvas as any, viewport }).promise;
  await pdf.destroy();
  return decodeQrCode(canvas.toBuffer('image/png'));
}
