import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { normalizeInput } from './input';
import { isolateLeftToRight } from './textDirection';

/** The E.164 form of a typed phone number, or null if it is invalid. Local numbers are Saudi. */
export function normalizePhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(normalizeInput(text), {
    defaultCountry: 'SA',
    extract: false,
  });
  return phone?.isValid() ? phone.number : null;
}

/** Always in Latin digits: the bidirectional algorithm reverses groups of Arabic-Indic digits. */
export function formatPhone(phone: string): string {
  return isolateLeftToRight(parsePhoneNumberFromString(phone)?.formatInternational() ?? phone);
}
