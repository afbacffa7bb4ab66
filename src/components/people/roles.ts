import type { InviteRole, Role } from '@/api/types';
import type { PillProps } from '@/components/ui/Pill';

export const ROLE_PILLS: Record<Role, PillProps> = {
  owner: { label: 'Owner', tone: 'info' },
  member: { label: 'Team', tone: 'neutral' },
  client: { label: 'Client', tone: 'success' },
};

/** Each role as it appears in a sentence. */
export const ROLE_PHRASES: Record<Role, string> = {
  owner: 'the owner',
  member: 'a team member',
  client: 'a client',
};

export const ROLE_DESCRIPTIONS: Record<InviteRole, string> = {
  member: 'Team members post messages, plans and change orders.',
  client: 'Clients read the whole chat and approve change orders.',
};
