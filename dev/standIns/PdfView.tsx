import type * as PdfJs from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { PdfViewProps } from '@/services/device/device';

// pdf.js is a native module with a worker of its own, so the browser loads it, not Metro.
const BUILD = '/vendor/pdfjs-dist/legacy/build';
const PAGE_SCALE = 2;
// A click replaces the native view's pinch to zoom.
const FITTED = { width: '100%', cursor: 'zoom-in' };
const ZOOMED = { width: '250%', cursor: 'zoom-out' };

async function drawPages(uri: string) {
  const pdfJs: typeof PdfJs = await import(/* @metro-ignore */ `${BUILD}/pdf.min.mjs`);
  pdfJs.GlobalWorkerOptions.workerSrc = `${BUILD}/pdf.worker.min.mjs`;
  const pdf = await pdfJs.getDocument({ data: await (await fetch(uri)).bytes() }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const viewport = page.getViewport({ scale: PAGE_SCALE });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
      role: 'img',
      ariaLabel: `PDF ${number}/${pdf.numPages}`,
      style: 'width: 100%; margin-bottom: 8px',
    });
    await page.render({ canvas, viewport }).promise;
    pages.push(canvas);
  }
  await pdf.destroy();
  return pages;
}

export function PdfView({ uri, onError }: PdfViewProps) {
  const sheets = useRef<HTMLDivElement>(null);
  const [isZoomed, setZoomed] = useState(false);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    let shown = true;
    drawPages(uri).then(
      (pages) => shown && sheets.current?.replaceChildren(...pages),
      () => shown && fail(),
    );
    return () => {
      shown = false;
    };
  }, [uri]);

  return (
    <div tabIndex={0} style={{ flex: '1 1 0', overflow: 'auto' }}>
      <div ref={sheets} onClick={() => setZoomed(!isZoomed)} style={isZoomed ? ZOOMED : FITTED} />
    </div>
  );
}
