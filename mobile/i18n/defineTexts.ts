type SameKeys<Texts> = {
  [Key in keyof Texts]: Texts[Key] extends string ? string : SameKeys<Texts[Key]>;
};

/** A feature's texts. A key that one language has and the other lacks is a type error. */
export const defineTexts = <const Texts>(texts: { en: Texts; es: NoInfer<SameKeys<Texts>> }) =>
  texts;
