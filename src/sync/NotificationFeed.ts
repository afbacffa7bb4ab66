import type { Message, User } from '@/api/types';
import { Emitter } from '@/lib/Emitter';
import type { PushNotification } from '@/services/types';

import type { SyncContext } from './context';

type Category = PushNotification['category'];

export type AppNotification = { projectId: string; messageId: string } & (
  { source: 'socket'; message: Message } | { source: 'push'; title: string; body: string }
);

const CATEGORY_TOGGLES = {
  messages: 'notifyMessages',
  changeOrders: 'notifyChangeOrders',
  planUpdates: 'notifyPlanUpdates',
} as const satisfies Record<Category, keyof User>;

function getCategory(message: Message): Category {
  if (message.type === 'changeOrder' || message.systemEvent?.changeOrderId) return 'changeOrders';
  return message.type === 'planUpdate' ? 'planUpdates' : 'messages';
}

/** Announces each live message or push once, unless a toggle or a project mute silences it. */
export class NotificationFeed {
  readonly notificationReceived = new Emitter<AppNotification>();

  private readonly announcedMessageIds = new Set<string>();

  constructor(private readonly context: SyncContext) {}

  receiveMessage(message: Message): void {
    if (message.senderId === this.context.userId) return;
    const { id: messageId, projectId } = message;
    this.emitNotification(
      { source: 'socket', projectId, messageId, message },
      getCategory(message),
    );
  }

  receivePush({ category, ...push }: PushNotification): void {
    this.emitNotification({ source: 'push', ...push }, category);
  }

  private emitNotification(notification: AppNotification, category: Category): void {
    const { projects, user } = this.context.stores;
    const project = projects.getEntry(notification.projectId);
    if (!project || project.muted || !user.getState()[CATEGORY_TOGGLES[category]]) return;
    if (this.announcedMessageIds.has(notification.messageId)) return;

    this.announcedMessageIds.add(notification.messageId);
    this.notificationReceived.emit(notification);
  }
}
