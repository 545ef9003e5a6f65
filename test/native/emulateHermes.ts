// Removes the APIs that Node has and Hermes lacks, so that app code which uses one fails here too.

const MISSING_INTL_APIS = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

for (const name of MISSING_INTL_APIS) Reflect.deleteProperty(Intl, name);
Reflect.deleteProperty(globalThis, 'crypto');
