import { expect, test, vi } from 'vitest';
import { setUpTestServer } from '../../../../../test/harness/vitest-server.ts';

// Behind a proxy, a request's IP address is its X-Forwarded-For header.
const server = await setUpTestServer({ environment: { TRUSTED_PROXY_COUNT: '1' } });
const email = 'amina@example.com';

function postFromIpAddress(ipAddress, path, body) {
  return server.guestClient.send({ method: 'POST', path, body, headers: { 'x-forwarded-for': ipAddress } });
}

async function failVerifications(ipAddress, failureCount) {
  for (let index = 0; index < failureCount; index++) {
    const verification = postFromIpAddress(ipAddress, '/auth/verify', { email, code: '000000' });
    await expect(verification).rejects.toMatchObject({ code: 'code_expired' });
  }
}

async function signInFromIpAddress(ipAddress) {
  await postFromIpAddress(ipAddress, '/auth/code', { email });
  return postFromIpAddress(ipAddress, '/auth/verify', { email, code: server.getSignInCode(email) });
}

test('the 61st code for one IP address in 15 minutes is refused', async () => {
  vi.spyOn(server.context.mailer, 'sendMail').mockResolvedValue();
  const requestCode = (index) => postFromIpAddress('127.0.0.2', '/auth/code', { email: `user${index}@example.com` });
  for (let index = 0; index < 60; index++) await requestCode(index);

  await expect(requestCode(60)).rejects.toMatchObject({ status: 429, code: 'rate_limited' });
});

test('20 failures from one IP address do not block a sign-in from another', async () => {
  await failVerifications('127.0.0.2', 20);

  await expect(signInFromIpAddress('127.0.0.3')).resolves.toMatchObject({ status: 200 });
});

test('after 100 failures for one e-mail address, the correct code is refused from any IP address', async () => {
  const ipAddresses = ['127.0.0.2', '127.0.0.3', '127.0.0.4', '127.0.0.5', '127.0.0.6'];
  await Promise.all(ipAddresses.map((ipAddress) => failVerifications(ipAddress, 20)));

  await expect(signInFromIpAddress('127.0.0.7')).rejects.toMatchObject({ status: 429, code: 'rate_limited' });
});
