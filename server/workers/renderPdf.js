// Runs in a worker thread, which loads this file as it is: hence JavaScript, checked by tsc.
import { createRequire } from 'node:module';
import pdfmake from 'pdfmake';

const { resolve } = createRequire(import.meta.url);
const notoSans = {
  normal: resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
  bold: resolve('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf'),
};

pdfmake.setFonts({ NotoSans: notoSans });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => Object.values(notoSans).includes(path));

/** @param {import('pdfmake/interfaces').TDocumentDefinitions} layout */
export default function renderPdf(layout) {
  return pdfmake
    .createPdf({
      ...layout,
      defaultStyle: { ...layout.defaultStyle, font: 'NotoSans' },
      footer: (page, pages) => ({
        text: `${layout.info?.title} · ${page}/${pages}`,
        alignment: 'center',
        fontSize: 8,
      }),
    })
    .getBuffer();
}
