const PHONE_NUMBER_PATTERN = /\+?[\d(][\d\s().-]*/;
const OPTIONAL_TRUNK_PREFIX = /^(\+\d+\s*)\(0\)/;

/** The first number in free text such as "+61 (0)2 5550 0142 ext 3", as digits with an optional "+". */
export function normalizePhone(phone: string): string {
  const [number = ''] = phone.match(PHONE_NUMBER_PATTERN) ?? [];
  return number.replace(OPTIONAL_TRUNK_PREFIX, '$1').replace(/[^\d+]/g, '');
}

export const buildPhoneUrl = (phone: string) => `tel:${normalizePhone(phone)}`;

/** The address is percent-encoded, because "?" and "&" are legal in it and would start URL headers. */
export const buildEmailUrl = (email: string) =>
  `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
