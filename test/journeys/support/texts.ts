import { createRequire } from 'node:module';
import type * as Translations from '../../../mobile/i18n/translations';

/** The mobile workspace is CommonJS, so an ES module cannot use named imports from it. */
export const { textsIn }: typeof Translations = createRequire(import.meta.url)(
  '../../../mobile/i18n/translations/index.ts',
);
