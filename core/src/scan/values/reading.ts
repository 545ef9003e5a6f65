export interface Reading<Value = string> {
  value: Value;
  confidence: number;
}

export type Readings<Fields> = { [Key in keyof Fields]?: Reading<Fields[Key]> };

/** Its check digit or its strict form shows that it was read right. */
export const verified = <Value>(value: Value): Reading<Value> => ({ value, confidence: 0.98 });

/** It stands where it should and looks as it should. */
export const likely = <Value>(value: Value): Reading<Value> => ({ value, confidence: 0.85 });

export const doubtful = <Value>(value: Value): Reading<Value> => ({ value, confidence: 0.5 });

export const likelyIf = <Value>(isSound: boolean, value: Value): Reading<Value> =>
  isSound ? likely(value) : doubtful(value);

const SIGNS_OF_MISREADING = [
  /[^\p{L}\p{N}\s.,'’&/()°%+-]/u,
  /\p{L}\d+\p{L}|\p{Ll}{2}\d|\b[015]\p{L}{3}/u,
  /(?!bH|pA)\p{Ll}\p{Lu}|\p{Lu}{2}\p{Ll}/u,
  /\b[58]\.[AL]\b|\bS\.[1I]\b/,
  /^.{0,2}$|^\p{L} /u,
  /^[^(]*\)|\([^)]*$/,
];

/** Free text has no check digit, so it is judged by the marks that misreading leaves. */
export const wording = (text: string, isInPlace = true): Reading =>
  likelyIf(isInPlace && !SIGNS_OF_MISREADING.some((sign) => sign.test(text)), text);

/** Undoes the usual misreadings where only figures can stand. */
export const asFigures = (text: string): string =>
  text.replace(/[Oo]/g, '0').replace(/[Il]/g, '1').replace(/S/g, '5').replace(/B/g, '8');

/** Mends words such as `22.4O0`, which are figures but for a look-alike letter. */
export const mendFigures = (text: string): string =>
  text.replace(/\b[\dOIl][\dOIl.,/-]*\b/g, (word) => (/\d/.test(word) ? asFigures(word) : word));
