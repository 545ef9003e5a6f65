import type { Consignment } from '@arriero/core/consignment/consignment';

const KEY_LENGTH = 40;
/** Shorter words are "de", "S.L." and the like. */
const TELLING_WORD_LENGTH = 4;

const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase()
    .match(/[\p{Letter}\p{Number}]+/gu) ?? [];

const keyOfWords = (words: string[]) => [...words.join('')].slice(0, KEY_LENGTH).join('');

/** Case, accents, spaces and punctuation do not count: "4821-mkd" finds "4821 MKD". */
export const toSearchKey = (text: string): string => keyOfWords(wordsOf(text));

/** A text is found by its start, and from each telling word on. */
function keysOfText(text: string | null): string[] {
  const words = wordsOf(text ?? '');
  return words.flatMap((word, index) =>
    index === 0 || word.length >= TELLING_WORD_LENGTH ? keyOfWords(words.slice(index)) : [],
  );
}

export function searchKeysOf(consignment: Consignment): string[] {
  const { number, reference, shipper, consignee, loadTown, unloadTown, plate, trailerPlate } =
    consignment;
  const bareSerial = number.replace(/^\d+-0*/, '');
  const texts = [
    number,
    bareSerial,
    reference,
    shipper.name,
    consignee.name,
    loadTown,
    unloadTown,
    plate,
    trailerPlate,
  ];
  return [...new Set(texts.flatMap(keysOfText))];
}
