/** ISO 3166-1 codes of the countries that a truck from Spain can reach by road and ferry. */
export const ROAD_COUNTRIES = `AD AL AM AT AZ BA BE BG BY CH CY CZ DE DK DZ EE ES FI FR GB GE GI GR
  HR HU IE IR IS IT KZ LI LT LU LV MA MC MD ME MK MR MT NL NO PL PT RO RS RU SE SI SK SM SN TN TR UA
  UZ XK`.split(/\s+/);
