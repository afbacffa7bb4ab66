import { z } from 'zod/v3';

import { cleanText, countCharacters, formatCount } from '@/lib/text';
import type { PickedFile } from '@/services/types';

import { describeErrorCode } from './errorText';
import { LIMITS } from './limits';

export const MAX_FILE_BYTES = 100 * 1024 * 1024;

type TextRule = z.ZodType<string, z.ZodTypeDef, string>;

/** One of `LIMITS`, which are generated from the server's schema. */
interface LengthLimit {
  maxLength: number;
}

function limitLength(rule: TextRule, { maxLength }: LengthLimit): TextRule {
  const message = `Use at most ${formatCount(maxLength, 'character')}.`;
  return rule.refine((text) => countCharacters(text) <= maxLength, message);
}

export function buildOptionalTextRule(limit: LengthLimit): TextRule {
  return limitLength(z.string().transform(cleanText), limit);
}

export function buildRequiredTextRule(limit: LengthLimit, blankMessage: string): TextRule {
  return buildOptionalTextRule(limit).refine((text) => text !== '', blankMessage);
}

const { email, password, displayName, companyName } = LIMITS.SignUpRequest;

export const EMAIL_RULE = buildRequiredTextRule(email, 'Enter an e-mail address.').refine(
  (text) => /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(text),
  'Enter an address like name@example.com.',
);

export const NEW_PASSWORD_RULE = limitLength(z.string(), password).refine(
  (text) => countCharacters(text) >= password.minLength,
  `Use at least ${password.minLength} characters.`,
);

export const PROFILE_RULES = {
  displayName: buildRequiredTextRule(displayName, 'Enter your name.'),
  companyName: buildOptionalTextRule(companyName),
};

/** Why the server would refuse `file`, so that it is refused before the upload. */
export function findFileProblem(file: PickedFile): string | null {
  if (file.sizeBytes === 0) return describeErrorCode('file_empty');
  if (file.sizeBytes > MAX_FILE_BYTES) return describeErrorCode('file_too_large');
  return null;
}
