import type { Wording } from '@arriero/core/documents/wording';
import preset from '@arriero/core/tailwindPreset.json' with { type: 'json' };
import { html } from '@remix-run/html-template';

const { brand, ink, soft } = preset.theme.colors;

const NOTICES = {
  notYet: {
    es: 'El documento aún no está aquí. Aparecerá en esta misma dirección cuando la mercancía se entregue y el teléfono del conductor tenga cobertura. Guarde el enlace.',
    en: "The document is not here yet. It will appear at this same address once the goods are delivered and the driver's phone has coverage. Keep the link.",
  },
  cancelled: {
    es: 'Este transporte se canceló, así que no hay carta de porte entregada.',
    en: 'This transport was cancelled, so there is no delivered consignment note.',
  },
  decaNotFound: {
    es: 'No hay ningún documento de control en esta dirección: el enlace se ha sustituido o se ha cerrado. Pida el código QR vigente al conductor, o una copia al transportista.',
    en: 'There is no control document at this address: the link has been replaced or closed. Ask the driver for the current QR code, or the carrier for a copy.',
  },
  copyNotFound: {
    es: 'No hay ningún documento en esta dirección. Si acaba de firmar, pruebe más tarde: puede que el conductor no tenga cobertura. Si no, el enlace se ha cerrado; pida una copia al transportista.',
    en: 'There is no document at this address. If you have just signed, try later: the driver may have no coverage. Otherwise the link has closed; ask the carrier for a copy.',
  },
} satisfies Record<string, Wording>;

/** What someone who scans a QR code reads when there is no PDF to give. */
export const noticePage = (notice: keyof typeof NOTICES, title: string): string =>
  String(
    html`<!doctype html>
      <html lang="es">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${title} · Arriero</title>
        </head>
        <body style="margin: 0; font: 18px/1.5 system-ui, sans-serif; color: ${ink}">
          <header style="padding: 16px 24px; background: ${brand}"><b>Arriero</b></header>
          <main style="padding: 8px 24px; max-width: 36em">
            <h1>${title}</h1>
            <p>${NOTICES[notice].es}</p>
            <p lang="en" style="color: ${soft}">${NOTICES[notice].en}</p>
          </main>
        </body>
      </html>`,
  );
