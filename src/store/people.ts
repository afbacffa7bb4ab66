import type { Member } from '@/api/types';
import { getFirstName } from '@/lib/text';

/** How the sender of a message is shown. It omits the fields of `Member` that change often. */
export interface Person {
  id: string;
  name: string;
  shortName: string;
  avatarUrl: string | null;
  isClient: boolean;
}

export type GetPerson = (userId: string | null) => Person;

function buildPlaceholder(name: string): Person {
  return { id: name, name, shortName: name, avatarUrl: null, isClient: false };
}

/** A deleted account. */
export const FORMER_MEMBER = buildPlaceholder('Former member');
/** A user who is missing from a member list that is not loaded or is known to be stale. */
export const UNKNOWN_PERSON = buildPlaceholder('Someone');

export function indexPeople(members: Member[]): Record<string, Person> {
  return Object.fromEntries(
    members.map(({ userId, displayName, avatarUrl, role }) => [
      userId,
      {
        id: userId,
        name: displayName,
        shortName: getFirstName(displayName),
        avatarUrl,
        isClient: role === 'client',
      },
    ]),
  );
}
