import type { ChangeOrder, DocumentListItem, Message, Project } from '@/api/types';

/** What the app offers the user in a project. The server enforces the same rules. */
export interface Permissions {
  isOwner: boolean;
  /** Messages, photos and files. */
  canPost: boolean;
  /** Plans, change orders and measurement links. */
  canPostAsTeam: boolean;
  /** Inviting, editing the project and changing its members. */
  canManage: boolean;
  canDecideChangeOrders: boolean;
}

export function getPermissions({ role, status }: Project): Permissions {
  const isActive = status === 'active';
  return {
    isOwner: role === 'owner',
    canPost: isActive,
    canPostAsTeam: isActive && role !== 'client',
    canManage: isActive && role === 'owner',
    canDecideChangeOrders: isActive && role === 'client',
  };
}

export function canDeleteMessage(
  { canPost }: Permissions,
  message: Message,
  userId: string,
): boolean {
  return canPost && message.senderId === userId && message.type !== 'changeOrder';
}

export function canWithdrawOrder(
  { canPostAsTeam, isOwner }: Permissions,
  changeOrder: ChangeOrder,
  userId: string,
): boolean {
  return canPostAsTeam && (isOwner || changeOrder.createdBy === userId);
}

export function canRepostItem(permissions: Permissions, item: DocumentListItem): boolean {
  if (item.type === 'photo' || item.type === 'file') return permissions.canPost;
  return permissions.canPostAsTeam && !item.measurementLink?.isDeleted;
}
