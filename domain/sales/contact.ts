import { compact } from 'es-toolkit';

// U+2010 to U+2015 are the typographic hyphens in numbers pasted from a contact card.
const PHONE_NUMBER_PATTERN = /\+?\d[\d\s().\u2010-\u2015-]*/;
const OPTIONAL_TRUNK_PREFIX = /^(\+\d+\s*)\(0\)/;

/** The first number in free text such as "+61 (0)2 5550 0142 ext 3", as digits with an optional "+". */
function normalizePhone(phone: string): string {
  const [number = ''] = phone.match(PHONE_NUMBER_PATTERN) ?? [];
  return number.replace(OPTIONAL_TRUNK_PREFIX, '$1').replace(/[^\d+]/g, '');
}

export const buildPhoneUrl = (phone: string) => `tel:${normalizePhone(phone)}`;

/** The address is percent-encoded, because "?" and "&" are legal in it and would start URL headers. */
export const buildEmailUrl = (email: string) =>
  `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;

const MIN_PHONE_DIGITS = 6;
// Comparing only the last digits ignores country, trunk and area codes, which people often omit.
const COMPARED_PHONE_DIGITS = 8;

export interface ContactDetails {
  phone?: string;
  email?: string;
}

/** Two records that share one of these keys are likely duplicates. */
export function getContactKeys({ phone = '', email = '' }: ContactDetails): string[] {
  const phoneKey = normalizePhone(phone).slice(-COMPARED_PHONE_DIGITS);
  return compact([phoneKey.length >= MIN_PHONE_DIGITS && phoneKey, email.trim().toLowerCase()]);
}

const normalizeAddress = (address: string) =>
  compact(address.toLowerCase().split(/[\s,.]+/)).join(' ');

export const isSameAddress = (first: string, second: string) =>
  normalizeAddress(first) === normalizeAddress(second);
