import { buildMessage, buildProject, OWNER } from '@dev/testing/builders';
import { buildDocument, buildDocumentListItem } from '@dev/testing/documentBuilders';

import { canDeleteMessage, canRepostItem, getPermissions } from './permissions';

test.each([
  ['text', 'active', true],
  ['text', 'archived', false],
  ['changeOrder', 'active', false],
] as const)('the sender can delete a %s in an %s project: %s', (type, status, isAllowed) => {
  const permissions = getPermissions(buildProject({ status }));
  const message = buildMessage({ type, senderId: OWNER.id });

  expect(canDeleteMessage(permissions, message, OWNER.id)).toBe(isAllowed);
});

test.each([
  ['client', 'photo', true],
  ['client', 'plan', false],
  ['member', 'plan', true],
] as const)('a %s can repost a %s: %s', (role, kind, isAllowed) => {
  const item = buildDocumentListItem(buildDocument({ kind }));

  expect(canRepostItem(getPermissions(buildProject({ role })), item)).toBe(isAllowed);
});
