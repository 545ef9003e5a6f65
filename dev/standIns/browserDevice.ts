import type { Device } from '@/services/device/device';
import { signatureCanvasOn } from '@/services/device/signatureCanvas';
import { report, switches } from '../phone/handset';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { location } from './location';
import { OfflineMap } from './OfflineMap';
import { PdfView } from './PdfView';
import { recognizer } from './recognizer';
import { secrets } from './secrets';
import { SignatureFrame } from './SignatureFrame';

export const browserDevice: Device = {
  get system() {
    return switches().system;
  },
  secrets,
  files,
  printer: {
    async toPdf(html) {
      const response = await fetch('/phone/print', { method: 'POST', body: html });
      if (!response.ok) throw new Error(`Printing failed: ${await response.text()}`);
      return response.bytes();
    },
  },
  sharing: {
    async sharePdf(path, fileName) {
      const href = await files.uriOf(path, 'application/pdf');
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
    },
  },
  location,
  links: {
    async open(url) {
      const hasApp = url.startsWith('tel:') ? switches().dialer : switches().navigatorApps;
      if (/^https?:/.test(url)) window.open(url, '_blank', 'noopener');
      else if (!hasApp) throw new Error(`No app opens ${url}`);
      report({ kind: 'link', url });
    },
    openSettings: async () => report({ kind: 'link', url: 'app-settings:' }),
  },
  display: {
    lockOrientation: async (orientation) => report({ kind: 'orientation', orientation }),
    keepAwake() {
      report({ kind: 'awake', on: true });
      return () => report({ kind: 'awake', on: false });
    },
  },
  haptics: { tick: () => report({ kind: 'haptic' }) },
  // A browser never wakes a closed page, as a phone may never wake the app.
  background: { schedule: async () => {}, cancel: async () => {} },
  recognizer,
  views: {
    SignatureCanvas: signatureCanvasOn(SignatureFrame),
    get Map() {
      return switches().mapKey ? OfflineMap : null;
    },
    PdfView,
    DatePicker,
  },
};
