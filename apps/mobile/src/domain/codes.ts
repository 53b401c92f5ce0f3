export const EMAIL_CODE_LENGTH = 6;
export const INVITE_CODE_LENGTH = 8;

const EMAIL_CODE_PATTERN = /\b\d{3}[\s-]?\d{3}\b/;
const INVITE_LINK_PATTERN = /[?&]code=(\w+)/;
const INVITE_GROUP_LENGTH = 4;

/** Returns the digits typed so far, or the code inside a pasted email. */
export function extractEmailCode(text: string): string {
  const code = EMAIL_CODE_PATTERN.exec(text)?.[0] ?? text;
  return code.replace(/\D/g, "").slice(0, EMAIL_CODE_LENGTH);
}

/** Accepts a code in any case and spacing, or text that contains an invite link. Returns null for anything else. */
export function parseInviteCode(text: string): string | null {
  const code = (INVITE_LINK_PATTERN.exec(text)?.[1] ?? text).replace(/[^a-z\d]/gi, "").toUpperCase();
  return code.length === INVITE_CODE_LENGTH ? code : null;
}

export function formatInviteCode(code: string): string {
  return `${code.slice(0, INVITE_GROUP_LENGTH)} ${code.slice(INVITE_GROUP_LENGTH)}`;
}
