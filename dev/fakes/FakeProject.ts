import type { components } from '@/api/schema';
import type { Member, Message, Project, ServerEvent } from '@/api/types';
import { buildMessage, buildProject } from '@dev/testing/builders';

const PAGE_SIZE = 50;
const MAX_CHANGE_COUNT = 200;

/** One project of `FakeServer`: its members and its message log. Each change publishes an event. */
export class FakeProject {
  readonly id: string;
  readonly messages: Message[] = [];

  private fields: Project;
  private revision = 0;

  constructor(
    fields: Partial<Project>,
    public members: Member[],
    private readonly sendEvent: (userId: string, event: ServerEvent) => void,
  ) {
    this.fields = buildProject(fields);
    this.id = this.fields.id;
  }

  findMember(userId: string | null): Member | undefined {
    return this.members.find((member) => member.userId === userId);
  }

  publishEvent(event: ServerEvent): void {
    this.members.forEach(({ userId }) => this.sendEvent(userId, event));
  }

  updateFields(changes: Partial<Project>): void {
    this.fields = { ...this.fields, ...changes };
    this.publishEvent({ type: 'project.updated', projectId: this.id });
  }

  removeMember(userId: string): void {
    this.members = this.members.filter((member) => member.userId !== userId);
    this.sendEvent(userId, { type: 'project.updated', projectId: this.id });
  }

  setReadMarker(userId: string, lastReadSequence: number): void {
    this.members = this.members.map((member) =>
      member.userId === userId ? { ...member, lastReadSequence } : member,
    );
    this.publishEvent({ type: 'membership.read', projectId: this.id, userId, lastReadSequence });
  }

  /** A repeated `clientTempId` returns the original message. */
  appendMessage(fields: Partial<Message> = {}): Message {
    const original =
      fields.clientTempId &&
      this.messages.find(({ clientTempId }) => clientTempId === fields.clientTempId);
    if (original) return original;

    const message = buildMessage({ ...fields, projectId: this.id, sequence: ++this.revision });
    this.messages.push(message);
    this.publishEvent({ type: 'message.created', projectId: this.id, message });
    return message;
  }

  appendMessages(count: number, fields: Partial<Message> = {}): Message[] {
    return Array.from({ length: count }, () => this.appendMessage(fields));
  }

  updateMessage(messageId: string, changes: Partial<Message>): Message {
    const index = this.messages.findIndex(({ id }) => id === messageId);
    const message = buildMessage({
      ...this.messages[index],
      ...changes,
      revision: ++this.revision,
    });
    this.messages[index] = message;
    const type = message.deleted ? 'message.deleted' : 'message.updated';
    this.publishEvent({ type, projectId: this.id, message });
    return message;
  }

  deleteMessage(messageId: string): Message {
    return this.updateMessage(messageId, { deleted: true, body: '', document: null });
  }

  serializeFor(userId: string): Project {
    const { role = 'member', lastReadSequence = 0 } = this.findMember(userId) ?? {};
    const lastMessage = this.messages.at(-1);
    const senderName = this.findMember(lastMessage?.senderId ?? null)?.displayName ?? null;
    const unreadMessages = this.messages.filter(
      ({ sequence, senderId }) => sequence > lastReadSequence && senderId !== userId,
    );
    return {
      ...this.fields,
      role,
      lastReadSequence,
      revision: this.revision,
      lastMessage: lastMessage ? { ...lastMessage, senderName } : null,
      unreadCount: unreadMessages.length,
    };
  }

  getPage(query: URLSearchParams): components['schemas']['MessagePage'] {
    const endIndex = this.getPageEndIndex(query);
    const startIndex = Math.max(0, endIndex - PAGE_SIZE);
    return {
      messages: this.messages.slice(startIndex, endIndex),
      hasOlderMessages: startIndex > 0,
      hasNewerMessages: endIndex < this.messages.length,
      revision: this.revision,
    };
  }

  getChanges(sinceRevision: number): components['schemas']['MessageChanges'] {
    const messages = this.messages.filter(({ revision }) => revision > sinceRevision);
    const isTruncated = messages.length > MAX_CHANGE_COUNT;
    return { messages: isTruncated ? [] : messages, revision: this.revision, isTruncated };
  }

  private getPageEndIndex(query: URLSearchParams): number {
    const countBefore = (sequence: number): number =>
      this.messages.filter((message) => message.sequence < sequence).length;
    const { beforeSequence, afterSequence, anchorSequence } = Object.fromEntries(query);
    if (beforeSequence) return countBefore(Number(beforeSequence));
    if (afterSequence) return countBefore(Number(afterSequence) + 1) + PAGE_SIZE;
    if (anchorSequence) return countBefore(Number(anchorSequence)) + PAGE_SIZE / 2;
    return this.messages.length;
  }
}
