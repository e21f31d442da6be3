import { requestSignInCode, verifySignInCode } from '@halal/contracts/auth';
import { MINUTE_MS } from '@halal/domain/time';
import { expect, test, vi } from 'vitest';
import { setUpTestServer } from '../../../../../test/harness/vitest-server.ts';
import { computeKeyedHash } from '../../infrastructure/secrets.ts';

const server = await setUpTestServer();
const email = 'amina@example.com';

async function requestCode(address = email) {
  await requestSignInCode(server.guestClient, { email: address });
  return server.getSignInCode(address);
}

function verifyCode(code, fields = {}) {
  return verifySignInCode(server.guestClient, { email, code, ...fields });
}

async function getCodeRequestReply(address) {
  const response = await server.guestClient.send({ method: 'POST', path: '/auth/code', body: { email: address } });
  return { status: response.status, body: await response.text() };
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

test('the first sign-in creates a member with displayName', async () => {
  const { user } = await verifyCode(await requestCode(), { displayName: 'Amina' });

  expect(user).toMatchObject({ email, displayName: 'Amina', roles: ['member'], pointsBalance: 0 });
});

test('addresses that differ in case and surrounding spaces share one account', async () => {
  const member = await server.createMember({ email });

  const { user } = await verifyCode(await requestCode(' Amina@Example.com'));

  expect(user.id).toBe(member.id);
});

test('a code typed in Arabic-Indic digits is accepted', async () => {
  const code = (await requestCode()).replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);

  const { user } = await verifyCode(code);

  expect(user.email).toBe(email);
});

test('displayName does not replace an existing name', async () => {
  await server.createMember({ email, display_name: 'Amina' });

  const { user } = await verifyCode(await requestCode(), { displayName: 'Other' });

  expect(user.displayName).toBe('Amina');
});

test('a code works once under concurrent requests', async () => {
  const code = await requestCode();

  const results = await Promise.allSettled([verifyCode(code), verifyCode(code), verifyCode(code)]);

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('a code expires after 10 minutes', async () => {
  const code = await requestCode();

  server.clock.advanceTime(10 * MINUTE_MS);

  await expect(verifyCode(code)).rejects.toMatchObject({ code: 'code_expired' });
});

test('a code is stored only as a hash', async () => {
  const code = await requestCode();

  const { code_hash: codeHash } = await server.database('sign_in_codes').first();

  expect(codeHash).toBe(computeKeyedHash(server.context.config.SECRET_KEY, 'sign-in-code', `${email} ${code}`));
});

test('the reply to a request for a code does not reveal whether the account exists', async () => {
  await server.createMember({ email });

  const memberReply = await getCodeRequestReply(email);
  const unknownAddressReply = await getCodeRequestReply('unknown@example.com');

  expect(unknownAddressReply).toEqual(memberReply);
});

test('concurrent wrong codes get 5 attempts in total', async () => {
  const wrongCode = getWrongCode(await requestCode());

  const results = await Promise.allSettled(Array.from({ length: 12 }, () => verifyCode(wrongCode)));

  expect(results.filter(({ reason }) => reason.code === 'code_incorrect')).toHaveLength(5);
});

test('the sixth code for one address in 15 minutes is refused', async () => {
  for (let index = 0; index < 5; index++) await requestCode();

  await expect(requestCode()).rejects.toMatchObject({ status: 429, code: 'rate_limited' });
});

test('after 20 failures from one IP address the correct code is refused', async () => {
  await Promise.allSettled(Array.from({ length: 20 }, () => verifyCode('000000')));

  await expect(verifyCode(await requestCode())).rejects.toMatchObject({ code: 'rate_limited' });
});

test('an SMTP failure answers 503 mail_unavailable', async () => {
  vi.spyOn(server.context.mailer, 'sendMail').mockRejectedValueOnce(new Error('ECONNREFUSED'));

  await expect(requestCode()).rejects.toMatchObject({ status: 503, code: 'mail_unavailable' });
});

test('a console session requires the admin role', async () => {
  await expect(verifyCode(await requestCode(), { sessionKind: 'console' })).rejects.toMatchObject({
    code: 'admin_required',
  });
});

test('the log holds no address, code or token', async () => {
  const code = await requestCode();

  const { token } = await verifyCode(code);

  // A process id can have six digits too.
  const logText = server.logLines.join('').replaceAll(`"pid":${process.pid}`, '');
  expect(logText).toContain('/auth/code');
  expect(logText).not.toMatch(new RegExp(`${email}|\\b${code}\\b|${token}|127\\.0\\.0\\.1`));
});
