import { screen } from '@testing-library/react-native';

import { buildPage, OWNER, PROJECT_NAME } from '@dev/testing/builders';
import {
  fillFields,
  getButton,
  getFieldError,
  getHeading,
  pressButton,
  queryButton,
} from '@dev/testing/interactions';
import { TestApp } from '@dev/testing/TestApp';

const SEARCH_LABEL = 'Search projects and messages';

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
});

describe('the list', () => {
  test('shows a skeleton until it first loads', async () => {
    app.network.stallRequests('GET /projects');

    await app.launchAs();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('offers Retry when it cannot load', async () => {
    const endFault = app.network.failRequests('GET /projects', { status: 500 });
    await app.launchAs();
    expect(getHeading("Can't load your projects")).toBeOnTheScreen();

    endFault();
    await pressButton('Retry');
    expect(getButton(PROJECT_NAME)).toBeOnTheScreen();
  });

  test('offers to create or join a project when it is empty', async () => {
    app.project.removeMember(OWNER.id);

    await app.launchAs();

    expect(getHeading('No projects yet')).toBeOnTheScreen();
    expect(getButton('Create project')).toBeOnTheScreen();
    expect(getButton('Have an invite code?')).toBeOnTheScreen();
  });

  test('shows cached rows and a banner offline', async () => {
    app.project.appendMessage({ body: 'Tile arrives Tuesday' });

    await app.launchOffline();

    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
    expect(getButton('Marco: Tile arrives Tuesday')).toBeOnTheScreen();
  });

  test('holds an archived project under Archived only', async () => {
    app.project.updateFields({ status: 'archived' });
    await app.launchAs();
    expect(queryButton(PROJECT_NAME)).toBeNull();

    await pressButton('Archived');
    expect(getButton(PROJECT_NAME)).toBeOnTheScreen();
  });

  test("leaves muted projects out of the tab's unread total", async () => {
    app.project.appendMessages(2);
    app.device.addProject({ muted: true }).appendMessages(5);

    await app.launchAs();

    expect(screen.getByLabelText('Projects, 2 unread')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('finds a project by its address offline', async () => {
    app.project.updateFields({ siteAddress: '14 Cañada Road' });
    await app.launchOffline();

    await fillFields({ [SEARCH_LABEL]: 'canada' });

    expect(getButton(PROJECT_NAME)).toBeOnTheScreen();
    expect(screen.getByText('Searching older messages needs a connection.')).toBeOnTheScreen();
  });

  test('finds a cached message offline', async () => {
    app.project.appendMessage({ body: 'Gate code is 4471' });
    await app.launchOffline();

    await fillFields({ [SEARCH_LABEL]: 'gate' });

    expect(getButton(/Gate code is 4471/)).toBeOnTheScreen();
  });

  test('says when nothing matches', async () => {
    await app.launchAs();

    await fillFields({ [SEARCH_LABEL]: 'skylight' });

    expect(getHeading('No results')).toBeOnTheScreen();
  });

  test('opens the chat at a message that is not cached', async () => {
    app.project.appendMessages(100);
    const message = app.project.appendMessage({ body: 'The underlayment is wet' });
    app.project.appendMessages(200);
    app.server.setRoute('GET /messages/search', () =>
      buildPage([{ ...message, senderName: 'Marco Diaz' }]),
    );
    await app.launchAs();
    await fillFields({ [SEARCH_LABEL]: 'underlay' });

    await pressButton(/The underlayment is wet/);
    expect(screen.getByText('The underlayment is wet')).toBeOnTheScreen();

    await pressButton('Jump to latest');
    expect(screen.getByText('Message 301')).toBeOnTheScreen();
  });
});

describe('creating a project', () => {
  beforeEach(async () => {
    app.server.setRoute('POST /projects', ({ user, body }) =>
      app.device.addProject({ name: body.name }).serializeFor(user.id),
    );
    await app.launchAs();
    await pressButton('Create project');
  });

  test('accepts a name of 79 letters and an emoji, then opens Invite', async () => {
    await fillFields({ 'Project name': `${'a'.repeat(79)}🔨` });

    await pressButton('Create project');

    expect(getHeading('Invite people')).toBeOnTheScreen();
  });

  test('shows each limit beside its field and keeps the input', async () => {
    const description = 'a'.repeat(501);
    await fillFields({ 'Description (optional)': description });

    await pressButton('Create project');

    expect(getFieldError('Project name')).toHaveTextContent('Give the project a name.');
    expect(getFieldError('Description (optional)')).toHaveTextContent(
      'Use at most 500 characters.',
    );
    expect(screen.getByLabelText('Description (optional)')).toHaveDisplayValue(description);
  });

  test('repeats its clientTempId after a lost response', async () => {
    app.network.dropResponses('POST /projects');
    await fillFields({ 'Project name': 'Oak Street Bath' });

    await pressButton('Create project');
    await pressButton('Create project');

    const [firstBody, ...laterBodies] = app.network.getRequestBodies('POST /projects');
    expect(laterBodies).toEqual([firstBody]);
  });

  test('asks before discarding typed text', async () => {
    await fillFields({ 'Project name': 'Oak' });
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Oak');

    await pressButton('Close');
    await pressButton('Discard');
    expect(getButton(PROJECT_NAME)).toBeOnTheScreen();
  });
});
