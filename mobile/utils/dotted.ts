/** "Oranges · 26 pallets", leaving out the parts that are not there. */
export const dotted = (...parts: (string | null | undefined | false)[]) =>
  parts.filter(Boolean).join(' · ');
