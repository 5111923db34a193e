const DEVANAGARI_ZERO = '०'.charCodeAt(0);
// Spaces, punctuation, dashes, and the direction marks that contact apps copy with a number.
const SEPARATORS = /[\s()./\u2010-\u2015\u2212\u30fc\u200e\u200f\u202a-\u202e\u2066-\u2069-]/g;
// The length limits also reject two numbers written side by side.
const DIALABLE_NUMBER = /^((\+|00)\d{7,15}|\d{5,13})$/;

/** Returns the digits with any leading plus sign, or null when `text` is not one phone number. */
export function normalizePhoneNumber(text: string): string | null {
  const phoneNumber = text
    .normalize('NFKC')
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO))
    // In "+44 (0)20", the trunk prefix is not dialled after the country code.
    .replace(/(\d)\s*\(0\)/, '$1')
    .replace(SEPARATORS, '');
  return DIALABLE_NUMBER.test(phoneNumber) ? phoneNumber : null;
}

export function buildPhoneUrl(phone: string | null): string | null {
  const phoneNumber = normalizePhoneNumber(phone ?? '');
  return phoneNumber && `tel:${phoneNumber}`;
}
