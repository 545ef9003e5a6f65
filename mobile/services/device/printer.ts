import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { Printer } from './device';

const A4_POINTS = { width: 595, height: 842 };
/** 10 mm, for iOS, which ignores the margins of `@page`. */
const MARGINS = { top: 28, right: 28, bottom: 28, left: 28 };

export const printer: Printer = {
  async toPdf(html) {
    // Without `textZoom`, Android prints with the driver's system font size.
    const { uri } = await printToFileAsync({ html, ...A4_POINTS, margins: MARGINS, textZoom: 100 });
    const printed = new File(uri);
    try {
      return await printed.bytes();
    } finally {
      printed.delete();
    }
  },
};
