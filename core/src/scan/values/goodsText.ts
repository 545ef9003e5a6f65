import { parseDecimal } from '../../typed/number';
import type { NoteGoods } from '../recognition';
import {
  doubtful,
  likely,
  likelyIf,
  mendFigures,
  wording,
  type Reading,
  type Readings,
} from './reading';

const NUMBER = String.raw`\d{1,3}(?:[ .,']\d{3})+(?:[.,]\d{1,3})?|\d+(?:[.,]\d+)?`;
const TONNES = String.raw`t|tn|tm|tons?|tonnes?|toneladas?`;
const UNIT = String.raw`k[gq9]s?|kilos?|kilogram\p{L}*|${TONNES}`;
const PACKAGING = String.raw`(?:euro-? ?)?pall?[eé](?:t|tte)?s?|bultos?|cajas?|sacos?|bid[oó]n(?:es|s)?|bobin[ae]s?|rollos?|fardos?|jaulas?|contenedor(?:es)?|paquetes?|barricas?|big[ -]?bags?|IBCs?|GRG|packages?|box(?:es)?|cartons?|cases?|crates?|drums?|bags?|sacks?|rolls?|reels?|coils?|bales?|bundles?|barrels?|colis|caisses?|sacs?|f[uû]ts?|rouleaux?`;
const WORD_END = String.raw`(?![\p{L}\d])`;

const WEIGHT = new RegExp(
  String.raw`(\b(?:de|of|x) )?\b(${NUMBER}) ?(${UNIT})${WORD_END}\.?`,
  'giu',
);
const FIGURE = new RegExp(String.raw`^(?:kgs?\.? )?(${NUMBER}) ?(${UNIT})?${WORD_END}`, 'iu');
const LAST_FIGURE = new RegExp(String.raw` (${NUMBER})$`);
const COUNTED = new RegExp(
  String.raw`\b(\d{1,3}(?:[.,]\d{3})|\d{1,5}) ?(?:x )?(${PACKAGING})${WORD_END}(?: (?:de|of|con) | d['’])?`,
  'iu',
);
const ONLY_PACKAGING = new RegExp(`^(?:${PACKAGING})$`, 'iu');
const IN_TONNES = new RegExp(String.raw`(?:^|[\s(])(?:${TONNES})${WORD_END}`, 'iu');

const TRUCKLOAD_KG = { min: 20, max: 44_000 };
const LARGEST = 999_999;

export type GoodsReadings = Readings<NoteGoods>;

export const isPackaging = (text: string): boolean => ONLY_PACKAGING.test(text);

/** Nobody weighs a load to the gram: "22.400" is thousands of kilos, or tonnes with decimals. */
function kilos(figure: string, unit: string): Reading<number> | undefined {
  const meanings = [parseDecimal(figure, ','), parseDecimal(figure, '.')].filter(
    (value) => typeof value === 'number',
  );
  const value = IN_TONNES.test(unit)
    ? Math.round(Math.min(...meanings) * 1000)
    : Math.max(...meanings);
  if (!(value > 0 && value <= LARGEST)) return undefined;
  return likelyIf(
    value >= TRUCKLOAD_KG.min && value <= TRUCKLOAD_KG.max && !figure.startsWith('0'),
    value,
  );
}

/** The value under a label of weight, which may be what names the unit. */
export function readWeight(text: string, label: string): GoodsReadings {
  const [written, figure, unit] =
    FIGURE.exec(mendFigures(text).replace(/[:-](?=\d{3}\b)|[.,] (?=\d{3}\b)/, '.')) ?? [];
  if (!figure) return { grossKg: readProse(text).grossKg };
  const grossKg = kilos(figure, unit ?? label);
  return {
    grossKg: grossKg && written !== text.replace(/\.$/, '') ? doubtful(grossKg.value) : grossKg,
  };
}

/** The value under a label of packages: "26", "26 jaulas", or a whole line that starts there. */
export function readPackages(text: string, label: string): GoodsReadings {
  const [, figure, rest = ''] =
    /^(\d{1,3}[., ]\d{3}|\d{1,6})(?![\d.,]*\d) ?(.*)$/.exec(mendFigures(text)) ?? [];
  const prose = readProse(text);
  if (!figure || (prose.packages && prose.grossKg)) return prose.packages ? prose : {};
  const packaging =
    rest ||
    label
      .split(/[\s:]/)
      .find((word) => isPackaging(word) && !/^(bultos|packages|colis)$/i.test(word));
  return {
    packages: likelyIf(text.startsWith(figure), Number(figure.replace(/\D/g, ''))),
    packaging: packaging ? wording(packaging, isPackaging(packaging)) : undefined,
  };
}

/** Goods in a sentence, such as "26 palés de naranjas, 22.400 kg". */
export function readProse(text: string): GoodsReadings {
  const goods: GoodsReadings = {};
  let rest = text;
  // "Sacos de 25 kg" is the size of a package, not the weight of the load.
  const [weight, , figure, unit] =
    [...rest.matchAll(WEIGHT)].filter(([, each]) => !each).at(-1) ?? [];
  if (weight && figure && unit) {
    goods.grossKg = kilos(figure, unit);
    rest = rest.replace(weight, '');
  }
  const [counted, count, packaging] = COUNTED.exec(rest) ?? [];
  if (counted && count && packaging) {
    goods.packages = likely(Number(count.replace(/\D/g, '')));
    goods.packaging = likely(packaging);
    rest = rest.replace(counted, '');
    const [last, lastFigure] = (!goods.grossKg && LAST_FIGURE.exec(rest)) || [];
    const grossKg = lastFigure && lastFigure.length > 2 ? kilos(lastFigure, 'kg') : undefined;
    if (last && grossKg) {
      goods.grossKg = doubtful(grossKg.value);
      rest = rest.slice(0, -last.length);
    }
  }
  const description = rest
    .replace(/\([\s,;/-]*\)/g, '')
    .replace(
      /^[\s,;:·/–—-]+|(?:[\s,;:·/–—-]|\b(?:en|in|peso|bruto|gross|weight|poids|brut)\b)+$/gi,
      '',
    )
    .replace(/\s+/g, ' ');
  if (/\p{L}{2}/u.test(description)) goods.description = wording(description);
  return goods;
}
