// The app imports this module too, so that both sides read codes alike. Keep it free of imports.

/** Crockford Base32. */
export const INVITE_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITE_CODE_LENGTH = 6;

const INVITE_CODE = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);
const CODE_IN_LINK = /\/join\/([0-9a-z]{6})\b/i;
const CODE_AFTER_LABEL = /\b[Cc]ode\b(?: is)?\W*([0-9A-Z]{6})\b/;
const SEPARATORS = /[\s\p{P}\p{Cf}]/gu;

/** Reads a typed code, an invite link or a whole invite message. Returns `null` if it has no code. */
export function parseInviteCode(input: string): string | null {
  const candidate = CODE_IN_LINK.exec(input)?.[1] ?? CODE_AFTER_LABEL.exec(input)?.[1] ?? input;
  const code = candidate
    .normalize('NFKC')
    .replace(SEPARATORS, '')
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return INVITE_CODE.test(code) ? code : null;
}
