import { screen } from '@testing-library/react-native';

import type { ChangeOrder } from '@/api/types';
import {
  buildChangeOrder,
  buildChangeOrderList,
  CLIENT,
  MEMBER,
  OWNER,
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
import { openChat, openProjectDetails, TestApp } from '@dev/testing/TestApp';

const LIST_ROUTE = 'GET /projects/{projectId}/change-orders';
const POST_ROUTE = 'POST /projects/{projectId}/change-orders';

let app: TestApp;

/** Returns a function that changes the posted order on the server. */
function postChangeOrder(fields: Partial<ChangeOrder> = {}) {
  let changeOrder = buildChangeOrder(fields);
  const { id } = app.project.appendMessage({ type: 'changeOrder', changeOrder });
  app.project.updateFields({ pendingChangeOrderCount: 1 });
  app.server.setRoute(LIST_ROUTE, () =>
    buildChangeOrderList({ results: [changeOrder], pendingTotal: changeOrder.amount }),
  );
  return (changes: Partial<ChangeOrder>) => {
    changeOrder = { ...changeOrder, ...changes };
    app.project.updateMessage(id, { changeOrder });
    return changeOrder;
  };
}

beforeEach(() => {
  app = new TestApp();
});

describe('the form', () => {
  async function fillForm(amount: string) {
    await app.launchIntoChat();
    await pressButton('Attach');
    await pressButton('Change order');
    await fillFields({ Title: 'Less trim', Amount: amount });
  }

  test.each([
    ['$1,240.50', '+$1,240.50', '1240.50'],
    ['-75', '−$75.00', '-75.00'],
  ])('shows %s as %s and posts %s', async (input, expectedText, amount) => {
    await fillForm(input);
    expect(
      screen.getByText(`Dana Smith will be asked to approve ${expectedText}.`),
    ).toBeOnTheScreen();

    await pressButton('Post change order');
    expect(app.network.getRequestBodies(POST_ROUTE)).toMatchObject([{ amount, currency: 'USD' }]);
  });

  test.each([
    ['1e3', /in digits/],
    ['0.005', /two decimal places/],
    ['10000000000', /under 10 billion/],
  ])('keeps the refused amount %s with the cause beside it', async (amount, expectedText) => {
    await fillForm(amount);

    await pressButton('Post change order');

    expect(getFieldError('Amount')).toHaveTextContent(expectedText);
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue(amount);
  });

  test("uses the project's currency once it has one", async () => {
    app.project.updateFields({ currency: 'EUR' });

    await fillForm('240,50');

    expect(screen.getByText(/\+€240\.50/)).toBeOnTheScreen();
  });

  test('says when the project has no client', async () => {
    app.project.removeMember(CLIENT.id);

    await fillForm('240');

    expect(screen.getByText(/^This project has no client yet/)).toBeOnTheScreen();
  });

  test('queues a card that has no number until the server gives one', async () => {
    await fillForm('240');
    await runAndRender(() => app.network.goOffline());

    await pressButton('Post change order');
    expect(screen.getByText('Less trim')).toBeOnTheScreen();
    expect(screen.queryByText('CO #1')).toBeNull();

    await runAndRender(() => app.network.goOnline());
    expect(screen.getByText('CO #1')).toBeOnTheScreen();
  });
});

test.each([
  { viewer: 'a client', user: CLIENT, createdBy: OWNER.id, expectedActions: ['Approve', 'Reject'] },
  { viewer: 'the owner', user: OWNER, createdBy: MEMBER.id, expectedActions: ['Withdraw'] },
  { viewer: 'its poster', user: MEMBER, createdBy: MEMBER.id, expectedActions: ['Withdraw'] },
  { viewer: 'another team member', user: MEMBER, createdBy: OWNER.id, expectedActions: [] },
])(
  'a pending order offers $viewer $expectedActions',
  async ({ user, createdBy, expectedActions }) => {
    postChangeOrder({ createdBy });
    await app.launchIntoChat(user);

    await pressButton('CO #1');

    expect(['Approve', 'Reject', 'Withdraw'].filter(queryButton)).toEqual(expectedActions);
  },
);

describe("a client's decision", () => {
  let updateChangeOrder: ReturnType<typeof postChangeOrder>;

  beforeEach(async () => {
    updateChangeOrder = postChangeOrder();
    await app.launchIntoChat(CLIENT);
  });

  test('is asked for by a bar that opens the order', async () => {
    await pressButton('1 change order needs your answer');

    expect(getHeading('Change order #1')).toBeOnTheScreen();
  });

  test('shows on the card even when its event is lost', async () => {
    app.network.isDroppingEvents = true;
    app.server.setRoute('POST /change-orders/{changeOrderId}/approve', () =>
      updateChangeOrder({ state: 'approved' }),
    );

    await pressButton('Approve');
    await pressButton('Approve +$240.00');

    expect(screen.getByText('Approved')).toBeOnTheScreen();
  });

  test('that loses a race shows the result', async () => {
    app.network.isDroppingEvents = true;
    updateChangeOrder({ state: 'withdrawn' });
    app.network.failRequests('POST /change-orders/{changeOrderId}/reject', {
      status: 409,
      code: 'change_order_not_pending',
    });

    await pressButton('Reject');
    await pressButton('Reject change order');

    expect(screen.getByText('Withdrawn')).toBeOnTheScreen();
    expect(
      screen.getByText('This change order was already answered or withdrawn.'),
    ).toBeOnTheScreen();
  });

  test('needs a connection', async () => {
    await runAndRender(() => app.network.goOffline());

    expect(getButton('Approve')).toBeDisabled();
    expect(screen.getByText('You need a connection to answer.')).toBeOnTheScreen();
  });

  test('is not offered once the project is archived', async () => {
    await runAndRender(() => app.project.updateFields({ status: 'archived' }));

    expect(queryButton(/Approve|Reject|needs your answer/)).toBeNull();
  });
});

describe('the tab', () => {
  async function openTab() {
    await openChat();
    await openProjectDetails();
    await pressElement('tab', 'Change orders');
  }

  test('shows the totals and the list offline', async () => {
    postChangeOrder();
    await app.launchOffline();

    await openTab();

    expect(screen.getByLabelText('Pending total +$240.00')).toBeOnTheScreen();
    expect(getButton('Extra underlayment')).toBeOnTheScreen();
  });

  test('offers Retry when it cannot load, then says that it is empty', async () => {
    app.server.setRoute(LIST_ROUTE, () => buildChangeOrderList({ currency: null }));
    const endFault = app.network.failRequests(LIST_ROUTE, { status: 500 });
    await app.launchAs();
    await openTab();
    endFault();

    await pressButton('Retry');

    expect(getHeading('No change orders yet')).toBeOnTheScreen();
  });
});

test('an approval that is in flight cannot be canceled', async () => {
  postChangeOrder();
  app.network.stallRequests('POST /change-orders/{changeOrderId}/approve');
  await app.launchIntoChat(CLIENT);
  await pressButton('Approve');

  await pressButton(/^Approve \+/);

  expect(getButton('Cancel')).toBeDisabled();
});

test('an open form cannot be posted once the project is archived', async () => {
  await app.launchIntoChat();
  await pressButton('Attach');
  await pressButton(/^Change order/);

  await runAndRender(() => app.project.updateFields({ status: 'archived' }));

  expect(screen.getByText('This project is archived.')).toBeOnTheScreen();
  expect(getButton('Post change order')).toBeDisabled();
});
