export const INVITE_CODE_LENGTH = 6;

/** Accepts a code as people type or paste it: in any case, with spaces or dashes. */
export function normalizeInviteCode(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/[^a-z0-9]/gi, '')
    .toUpperCase();
}
