import { formatCount } from '@/lib/text';

import { ApiError, ServerUnreachableError } from './errors';
import type { ErrorCode } from './types';

const GENERIC_TEXT = 'Something went wrong. Try again.';

const ERROR_CODE_TEXTS: Partial<Record<ErrorCode, string>> = {
  required: 'Fill this in.',
  blank: 'Fill this in.',
  invalid: "That doesn't look right. Check it and try again.",
  max_length: 'This is too long.',
  not_found: 'This is no longer available.',
  permission_denied: "Your role in this project doesn't allow that.",

  invalid_credentials: 'Wrong e-mail or password.',
  invalid_id_token: "That sign-in didn't go through. Try again.",
  email_taken: 'This e-mail already has an account. Sign in with its password.',
  password_too_common: 'That password is too easy to guess. Choose another.',
  password_entirely_numeric: 'Use more than just numbers.',
  password_too_similar: "Choose a password that's less like your name or e-mail.",

  invite_not_found: "We don't recognize this invite. Check it and try again.",
  invite_expired: 'This invite has expired. Ask for a new one.',
  invite_revoked: 'This invite was revoked. Ask for a new one.',
  invite_used: 'This invite has already been used. Ask for a new one.',
  already_member: 'This person is already in the project.',

  project_archived: 'This project is archived.',
  confirmation_name_mismatch: "That isn't the project's name.",
  message_not_deletable: "This message is part of the record and can't be deleted.",
  reply_target_not_found: 'The message you replied to is no longer available.',

  document_not_found: 'This document was deleted.',
  file_empty: 'This file is empty',
  file_too_large: 'This file is over the 100 MB limit',
  request_too_large: 'This is too large to send.',
  plan_type_unsupported: 'A plan must be a PDF or an image.',
  photo_invalid: "This photo can't be read.",

  change_order_not_pending: 'This change order was already answered or withdrawn.',
  currency_mismatch: "This project's change orders use a different currency.",

  measurement_not_configured: "Measurement projects aren't set up on this server.",
  measurement_state_invalid: 'That sign-in took too long. Try again.',
  measurement_not_connected: 'Connect your measurement account first.',
  measurement_token_rejected: "Can't reach measurement account. Reconnect it, then retry.",
  measurement_unreachable: "Can't reach measurement account",
  measurement_project_not_found: 'This measurement project was deleted.',
  measurement_viewer_url_invalid: 'This measurement project has no secure viewer link.',
};

export function describeErrorCode(code: ErrorCode | null): string {
  return (code && ERROR_CODE_TEXTS[code]) ?? GENERIC_TEXT;
}

/** Words a failure for the user. */
export function describeError(error: unknown): string {
  if (error instanceof ServerUnreachableError) {
    return "Can't reach Chalkline. Check your signal and try again.";
  }
  if (!(error instanceof ApiError)) return GENERIC_TEXT;
  // A download reports only its status.
  if (error.status === 404) return describeErrorCode(error.code ?? 'not_found');
  if (error.status !== 429) return describeErrorCode(error.code);

  const minuteCount = Math.ceil((error.retryAfterMs ?? 1) / 60_000);
  return `Too many tries. Wait ${formatCount(minuteCount, 'minute')} and try again.`;
}
