import preset from '@arriero/core/tailwindPreset.json';

/** The tokens as values, for props that take no class name. */
export const colors = preset.theme.colors;
export type Color = keyof typeof colors;
