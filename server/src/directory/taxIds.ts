import { compact } from '@arriero/core/directory/identifiers';
import { entityValidators, euVat, personValidators, type Validator } from 'stdnum';

function passes(check: Validator, number: string): boolean {
  try {
    return check.validate(number).isValid;
  } catch {
    // Some of stdnum's checks throw on a number that is far from their format.
    return false;
  }
}

/** It fails every check known for its country, which a VAT prefix names better than an address. */
export function isDoubtfulTaxId(taxId: string, addressCountry: string): boolean {
  const number = compact(taxId);
  const prefix = number.slice(0, 2).replace('EL', 'GR');
  const country = prefix in euVat ? prefix : addressCountry || 'ES';
  const checks = [euVat, entityValidators, personValidators].flatMap((all) => all[country] ?? []);
  return checks.length > 0 && !checks.some((check) => passes(check, number));
}
