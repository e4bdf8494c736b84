// The app imports this module too, so that both sides accept the same input. Keep it free of imports.

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;

/** RFC 5321 limits a path to 256 octets, including its angle brackets. */
const MAX_ADDRESS_LENGTH = 254;
/** A dot-atom, then a domain of two or more labels. It cannot name a second recipient. */
const EMAIL_ADDRESS =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;
/** Contacts apps and messengers add direction marks and zero-width spaces to copied text. */
const FORMAT_CHARACTERS = /\p{Cf}/gu;
const CODE_WITHIN_TEXT = /\b\d{3}[\s-]?\d{3}\b/;

/** Returns the trimmed, lower-case address, or `null` if `input` is not one address. */
export function parseEmailAddress(input: string): string | null {
  const address = input.normalize('NFKC').replace(FORMAT_CHARACTERS, '').trim().toLowerCase();
  return address.length <= MAX_ADDRESS_LENGTH && EMAIL_ADDRESS.test(address) ? address : null;
}

/** Returns the digits of a typed code, or of the code in a pasted message. */
export function extractEmailCode(input: string): string {
  const text = input.normalize('NFKC');
  return (CODE_WITHIN_TEXT.exec(text)?.[0] ?? text).replace(/\D/g, '');
}
