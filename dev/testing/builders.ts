import type { components } from '@/api/schema';
import type {
  ChangeOrder,
  Invite,
  MeasurementLink,
  Member,
  Message,
  Project,
  Role,
  SystemEvent,
  User,
} from '@/api/types';
import type { PushNotification } from '@/services/types';
import type { OutboxItem } from '@/store/outboxItem';
import type { Timeline } from '@/store/timeline';

type ChangeOrderList = components['schemas']['ChangeOrderList'];

export const PROJECT_ID = 'kitchen';
export const PROJECT_NAME = 'Smith Kitchen Floor';

export const CREATED_AT = '2025-01-06T09:00:00Z';

let lastId = 0;

export function createId(prefix: string): string {
  return `${prefix}-${++lastId}`;
}

export function buildUser(fields: Partial<User> = {}): User {
  return {
    id: createId('user'),
    email: 'lee@example.com',
    displayName: 'Lee Park',
    companyName: '',
    avatarUrl: null,
    createdAt: CREATED_AT,
    notifyMessages: true,
    notifyChangeOrders: true,
    notifyPlanUpdates: true,
    ...fields,
  };
}

export const OWNER = buildUser({
  id: 'owner',
  email: 'alex@example.com',
  displayName: 'Alex Reed',
});
export const MEMBER = buildUser({
  id: 'member',
  email: 'marco@example.com',
  displayName: 'Marco Diaz',
});
export const CLIENT = buildUser({
  id: 'client',
  email: 'dana@example.com',
  displayName: 'Dana Smith',
});

function buildMember({ id, displayName, email }: User, role: Role): Member {
  return {
    userId: id,
    displayName,
    email,
    role,
    companyName: '',
    avatarUrl: null,
    joinedAt: CREATED_AT,
    removedAt: null,
    lastReadSequence: 0,
  };
}

export function buildMembers(): Member[] {
  return [
    buildMember(OWNER, 'owner'),
    buildMember(MEMBER, 'member'),
    buildMember(CLIENT, 'client'),
  ];
}

export function buildProject(fields: Partial<Project> = {}): Project {
  return {
    id: createId('project'),
    name: 'Oak Street Bath',
    siteAddress: '',
    description: '',
    status: 'active',
    currency: null,
    createdAt: CREATED_AT,
    lastActivityAt: CREATED_AT,
    revision: 0,
    ownerId: OWNER.id,
    lastMessage: null,
    pendingChangeOrderCount: 0,
    role: 'owner',
    muted: false,
    lastReadSequence: 0,
    unreadCount: 0,
    ...fields,
  };
}

/** A text from `MEMBER` whose body is "Message " and its sequence. */
export function buildMessage({ sequence = 1, ...fields }: Partial<Message> = {}): Message {
  return {
    id: createId('message'),
    projectId: PROJECT_ID,
    sequence,
    revision: sequence,
    senderId: MEMBER.id,
    clientTempId: null,
    type: 'text',
    body: `Message ${sequence}`,
    deleted: false,
    sentAt: new Date().toISOString(),
    document: null,
    changeOrder: null,
    measurementLink: null,
    replyTo: null,
    systemEvent: null,
    ...fields,
  };
}

export function buildSystemEvent(fields: Partial<SystemEvent> = {}): SystemEvent {
  return {
    kind: 'memberJoined',
    subjectUserId: null,
    role: null,
    changeOrderId: null,
    number: null,
    amount: null,
    currency: null,
    actorName: null,
    ...fields,
  };
}

export function buildTimeline(sequences: number[], fields: Partial<Timeline> = {}): Timeline {
  return {
    messages: sequences.map((sequence) => buildMessage({ sequence })),
    revision: sequences.at(-1) ?? 0,
    hasOlderMessages: false,
    hasNewerMessages: false,
    ...fields,
  };
}

export function buildOutboxItem(fields: Partial<OutboxItem> = {}): OutboxItem {
  return {
    clientTempId: createId('temp'),
    projectId: PROJECT_ID,
    queueIndex: 1,
    afterSequence: 0,
    createdAt: new Date().toISOString(),
    post: { type: 'text', body: 'On my way' },
    attachment: null,
    state: 'sending',
    attemptCount: 0,
    failureCode: null,
    ...fields,
  };
}

export function buildPage<Result>(results: Result[]): { results: Result[]; nextCursor: null } {
  return { results, nextCursor: null };
}

export function buildChangeOrder(fields: Partial<ChangeOrder> = {}): ChangeOrder {
  return {
    id: createId('change-order'),
    projectId: PROJECT_ID,
    number: 1,
    title: 'Extra underlayment',
    description: '',
    amount: '240.00',
    currency: 'USD',
    documentId: null,
    document: null,
    state: 'pending',
    createdBy: OWNER.id,
    createdAt: CREATED_AT,
    decidedBy: null,
    decidedByName: null,
    decidedAt: null,
    reason: '',
    ...fields,
  };
}

export function buildChangeOrderList(fields: Partial<ChangeOrderList> = {}): ChangeOrderList {
  return { results: [], approvedTotal: '0.00', pendingTotal: '0.00', currency: 'USD', ...fields };
}

export function buildMeasurementLink(fields: Partial<MeasurementLink> = {}): MeasurementLink {
  return {
    id: createId('measurement-link'),
    projectId: PROJECT_ID,
    externalProjectId: 'm1',
    name: 'Smith Kitchen',
    modifiedAt: '2025-01-10T09:00:00Z',
    viewerUrl: 'https://example.test/v/m1',
    sharedBy: OWNER.id,
    isUpdated: false,
    isDeleted: false,
    ...fields,
  };
}

export function buildInvite(fields: Partial<Invite> = {}): Invite {
  return {
    id: createId('invite'),
    projectId: PROJECT_ID,
    email: null,
    code: 'K7M4QX',
    url: 'https://chalkline.test/invite/abc',
    role: 'member',
    state: 'pending',
    expiresAt: '2099-01-01T00:00:00Z',
    createdBy: OWNER.id,
    ...fields,
  };
}

export function buildPushNotification(fields: Partial<PushNotification> = {}): PushNotification {
  return {
    projectId: PROJECT_ID,
    messageId: createId('message'),
    category: 'messages',
    title: PROJECT_NAME,
    body: 'Marco: Tile is here',
    ...fields,
  };
}
