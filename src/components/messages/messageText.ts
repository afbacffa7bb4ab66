import type { Message, MessageQuote, SystemEvent } from '@/api/types';
import { ROLE_PHRASES } from '@/components/people/roles';
import { formatAmount } from '@/lib/money';
import { joinDetails } from '@/lib/text';

export const DELETED_MESSAGE_TEXT = 'Message deleted';

interface SystemEventNames {
  senderName: string;
  subjectName: string;
}

export function describeSystemEvent(
  event: SystemEvent,
  { senderName, subjectName }: SystemEventNames,
): string {
  const { amount, currency } = event;
  const actorName = event.actorName ?? senderName;
  const role = ROLE_PHRASES[event.role ?? 'member'];
  const changeOrder = joinDetails(
    `CO #${event.number}`,
    amount && currency && formatAmount(amount, currency),
  );
  const texts: Record<SystemEvent['kind'], string> = {
    memberJoined: `${actorName} joined as ${role}`,
    memberLeft: `${actorName} left the project`,
    memberRemoved: `${actorName} removed ${subjectName}`,
    roleChanged: `${actorName} made ${subjectName} ${role}`,
    ownerChanged: `${subjectName} is now the owner`,
    projectArchived: `${actorName} archived the project`,
    projectUnarchived: `${actorName} unarchived the project`,
    changeOrderApproved: `${actorName} approved ${changeOrder}`,
    changeOrderRejected: `${actorName} rejected ${changeOrder}`,
    changeOrderWithdrawn: `${actorName} withdrew ${changeOrder}`,
  };
  return texts[event.kind];
}

/** The quote that the server embeds in a reply to `message`. */
export function buildQuote(message: Message): MessageQuote {
  const { document, changeOrder, measurementLink } = message;
  const title =
    changeOrder?.title ?? measurementLink?.name ?? document?.planName ?? document?.fileName ?? '';
  return { ...message, title };
}

export function describeQuote({ deleted, type, title, body }: MessageQuote): string {
  if (deleted) return DELETED_MESSAGE_TEXT;
  return type === 'photo' ? joinDetails('Photo', body) : joinDetails(title, body);
}

/** One line about a message that a person posted, for previews, banners and search results. */
export function summarizeMessage(message: Message): string {
  const { document, changeOrder } = message;
  if (changeOrder) return joinDetails(`CO #${changeOrder.number}`, changeOrder.title);
  if (document?.planName) {
    return joinDetails(`${document.planName}, v${document.version}`, message.body);
  }
  return describeQuote(buildQuote(message));
}
