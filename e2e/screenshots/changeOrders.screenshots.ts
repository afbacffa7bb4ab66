import { captureScreen, getDemoLogin } from './capture';
import { loadDemoData } from '../support/environment';
import { getFixturePath, test } from '../support/test';

test.beforeAll(loadDemoData);

test('as the owner', async ({ openJobChat }) => {
  const phone = await openJobChat(getDemoLogin('alex'));
  await phone.openDetails('Change orders');
  await captureScreen(phone, 'change-orders');
  await phone.pressButton(/Heated floor mat/);
  await captureScreen(phone, 'change-order-rejected');
  await phone.pressButton('Back');
  await phone.pressButton(/Level the hall subfloor/);
  await captureScreen(phone, 'change-order-pending');
  await phone.pressButton('Back');
  await phone.pressButton('New change order');
  await phone.pressButton('Post change order');
  await captureScreen(phone, 'change-order-form-errors');
  await phone.getField('Title').fill('Extra underlayment');
  await phone.getField('Amount').fill('240.00');
  await phone
    .getField('Description (optional)')
    .fill('The slab is rougher than expected under the old vinyl.');
  await phone.pressButton(/^Add a photo or file/);
  await phone.pickFiles('Photo library', getFixturePath('tile.jpg'));
  await captureScreen(phone, 'change-order-form');
  await phone.setNetwork('offline');
  await phone.pressButton('Post change order');
  await captureScreen(phone, 'change-order-queued');
});

test('as the client', async ({ openJobChat }) => {
  const phone = await openJobChat(getDemoLogin('dana'));
  await phone.pressButton(/needs your answer/);
  await phone.pressButton('Approve');
  await captureScreen(phone, 'change-order-approve');
  await phone.pressButton('Cancel');
  await phone.pressButton('Reject');
  await captureScreen(phone, 'change-order-reject');
  await phone.pressButton('Cancel');
  await phone.setNetwork('offline');
  await captureScreen(phone, 'change-order-offline');
});
