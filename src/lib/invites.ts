export const INVITE_CODE_LENGTH = 6;

/** Accepts a code as people type or paste it: in any case, with dashes, or in its message. */
export function normalizeInviteCode(input: string): string {
  // The last match, because the project's name comes first and can also contain "code:".
  const code = input.match(/[\s\S]*code:\s*(\S+)/i)?.[1] ?? input;
  return code
    .normalize('NFKC')
    .replace(/[^a-z0-9]/gi, '')
    .toUpperCase();
}
