/** Lower case with no accents, so that `MERCANCIA` meets `Mercancía`. */
export const fold = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
