import { captureScreen } from './capture';
import { readEmailsTo } from '../support/emails';
import { API_URL } from '../support/environment';
import type { Phone } from '../support/Phone';
import { test } from '../support/test';
import { buildUniqueEmail } from '../support/TestUser';

async function showFirstEmail(phone: Phone, address: string) {
  const [html] = (await readEmailsTo(address)).match(/<!doctype html>.*?<\/html>/is)!;
  // The logo loads only into a page of a local origin.
  await phone.page.goto(`${API_URL}/api/v1/health`);
  await phone.page.setContent(html);
}

test('the invite e-mail', async ({ openApp, job }) => {
  const email = buildUniqueEmail();
  await job.owner.createInvite(job.project, { role: 'client', email });
  const phone = await openApp();
  await showFirstEmail(phone, email);
  await captureScreen(phone, 'email-invite');
});

test('the change order e-mails', async ({ openApp, job }) => {
  const { id } = await job.owner.postChangeOrder(job.project, {
    title: 'Extra underlayment',
    description: 'The slab is rougher than expected.',
    amount: '240.00',
  });
  const phone = await openApp();
  await showFirstEmail(phone, job.client.email);
  await captureScreen(phone, 'email-change-order-pending');
  await job.client.fetchRoute(`/change-orders/${id}/approve`, { method: 'POST' });
  await showFirstEmail(phone, job.owner.email);
  await captureScreen(phone, 'email-change-order-approved');
});

test('the password reset e-mail', async ({ openApp, job }) => {
  await job.owner.api.POST('/api/v1/auth/password-reset', { body: { email: job.owner.email } });
  const phone = await openApp();
  await showFirstEmail(phone, job.owner.email);
  await captureScreen(phone, 'email-password-reset');
});
