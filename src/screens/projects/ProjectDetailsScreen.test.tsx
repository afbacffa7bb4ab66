import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildChangeOrder,
  buildChangeOrderList,
  buildInvite,
  CLIENT,
  MEMBER,
  OWNER,
  PROJECT_ID,
  PROJECT_NAME,
} from '@dev/testing/builders';
import {
  fillFields,
  getButton,
  getFieldError,
  getHeading,
  pressButton,
  pressElement,
  queryButton,
  runAndRender,
} from '@dev/testing/interactions';
import { openProjectDetails, TestApp } from '@dev/testing/TestApp';

const ACTIONS = [
  'Edit',
  'Invite',
  'Archive project',
  'Unarchive project',
  'Delete project',
  'Leave project',
];

let app: TestApp;

async function launchIntoDetails(user = OWNER) {
  await app.launchIntoChat(user);
  await openProjectDetails();
}

beforeEach(() => {
  app = new TestApp();
});

test.each([
  {
    user: OWNER,
    status: 'active',
    expectedActions: ['Edit', 'Invite', 'Archive project', 'Delete project'],
  },
  { user: OWNER, status: 'archived', expectedActions: ['Unarchive project', 'Delete project'] },
  { user: MEMBER, status: 'active', expectedActions: ['Leave project'] },
  { user: CLIENT, status: 'active', expectedActions: ['Leave project'] },
] as const)(
  'offers the $user.id of an $status project only their actions',
  async ({ user, status, expectedActions }) => {
    await launchIntoDetails(user);

    await runAndRender(() => app.project.updateFields({ status }));

    expect(ACTIONS.filter(queryButton)).toEqual(expectedActions);
  },
);

test('offers Retry when the members cannot load', async () => {
  const endFault = app.network.failRequests('GET /projects/{projectId}/members', { status: 500 });
  await launchIntoDetails();
  endFault();

  await pressButton('Retry');

  expect(screen.getByText('Dana Smith')).toBeOnTheScreen();
});

test('shows an edit after it is saved', async () => {
  app.server.setRoute('PATCH /projects/{projectId}', ({ project, user, body }) => ({
    ...project.serializeFor(user.id),
    name: body.name!,
  }));
  await launchIntoDetails();
  await pressButton('Edit');
  await fillFields({ 'Project name': 'Smith Bath' });

  await pressButton('Save');

  expect(getHeading('Project details')).toBeOnTheScreen();
  expect(screen.getByText('Smith Bath')).toBeOnTheScreen();
});

test('mutes the project', async () => {
  await launchIntoDetails(CLIENT);

  await pressElement('switch', 'Mute project');

  expect(screen.getByRole('switch', { name: 'Mute project' })).toBeChecked();
});

test('removes a member after a confirmation', async () => {
  app.server.setRoute('DELETE /projects/{projectId}/members/{userId}', ({ project }) =>
    project.removeMember(CLIENT.id),
  );
  await launchIntoDetails();
  await pressButton('Dana Smith');
  await pressButton('Remove from project');

  await pressButton('Remove');

  expect(screen.queryByText(/Dana Smith/)).toBeNull();
});

test('Archive says how many change orders it affects', async () => {
  const results = (['pending', 'approved', 'approved', 'rejected'] as const).map((state) =>
    buildChangeOrder({ state }),
  );
  app.server.setRoute('GET /projects/{projectId}/change-orders', () =>
    buildChangeOrderList({ results }),
  );
  await launchIntoDetails();

  await pressButton('Archive project');

  expect(
    screen.getByText(/^1 pending change order and 2 approved change orders/),
  ).toBeOnTheScreen();
});

describe('Delete', () => {
  beforeEach(async () => {
    await launchIntoDetails();
    await pressButton('Delete project');
    await fillFields({ [`Type “${PROJECT_NAME}” to confirm`]: 'Smith' });
  });

  test('shows a mismatched name in the dialog', async () => {
    app.network.failRequests('DELETE /projects/{projectId}', {
      status: 400,
      code: 'confirmation_name_mismatch',
    });

    await pressButton('Delete for everyone');

    expect(screen.getByRole('alert', { name: "That isn't the project's name." })).toBeOnTheScreen();
  });

  test('returns to the list', async () => {
    app.server.setRoute('DELETE /projects/{projectId}', ({ project }) =>
      project.removeMember(OWNER.id),
    );

    await pressButton('Delete for everyone');

    expect(getHeading('No projects yet')).toBeOnTheScreen();
    expect(screen.getByText(`${PROJECT_NAME} was deleted.`)).toBeOnTheScreen();
  });
});

test('losing access closes every screen and dialog of the project, with a notice', async () => {
  await launchIntoDetails(MEMBER);
  await pressButton('Leave project');

  await runAndRender(() => app.project.removeMember(MEMBER.id));

  expect(getHeading('No projects yet')).toBeOnTheScreen();
  expect(screen.getByText(/you were removed from it/)).toBeOnTheScreen();
  expect(queryButton('Leave')).toBeNull();
});

describe('Invite', () => {
  async function chooseClientRole() {
    await pressButton('Invite as: Choose a role');
    fireEvent(screen.getByLabelText('Invite as'), 'valueChange', 'client');
  }

  beforeEach(async () => {
    await launchIntoDetails();
    await pressButton('Invite');
  });

  test('requires a role', async () => {
    await fillFields({ 'By e-mail': 'lee@example.com' });

    await pressButton('Send');

    expect(screen.getByRole('alert', { name: 'Choose a role first.' })).toBeOnTheScreen();
  });

  test('sends the chosen role, and shows a refusal beside the address', async () => {
    const route = 'POST /projects/{projectId}/invites';
    app.network.failRequests(route, { status: 400, code: 'already_member', attr: 'email' });
    await chooseClientRole();
    await fillFields({ 'By e-mail': ` ${CLIENT.email} ` });

    await pressButton('Send');

    expect(app.network.getRequestBodies(route)).toEqual([{ role: 'client', email: CLIENT.email }]);
    expect(getFieldError('By e-mail')).toHaveTextContent('This person is already in the project.');
  });

  test('shares the link and code of the chosen role', async () => {
    const invite = buildInvite({ role: 'client', code: 'W9R3TC' });
    app.server.setRoute('POST /projects/{projectId}/invites', () => invite);
    app.server.setRoute('GET /projects/{projectId}/invites', () => [buildInvite(), invite]);
    await chooseClientRole();

    await pressButton('Create share link');
    await pressButton('Share link');

    expect(app.services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining(`${invite.url}\nInvite code: W9R3TC`),
    );
  });

  test('updates the pending invites live', async () => {
    app.server.setRoute('GET /projects/{projectId}/invites', () => [
      buildInvite({ email: 'lee@example.com' }),
    ]);

    await runAndRender(() =>
      app.project.publishEvent({ type: 'invite.changed', projectId: PROJECT_ID }),
    );

    expect(getButton('Revoke lee@example.com')).toBeOnTheScreen();
  });
});
