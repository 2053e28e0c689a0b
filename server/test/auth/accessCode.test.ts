import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import {
  createCoordinator,
  createUser,
  issueAccessCode,
} from '../support/factories';
import { setUpServer } from '../support/setUpServer';

const server = await setUpServer();
const coordinator = await createCoordinator(server);

async function createCredential(userOverrides = {}) {
  const user = await createUser(server, coordinator, userOverrides);
  const { code, qrToken } = await issueAccessCode(server, user);
  return {
    user,
    email: user.email,
    code,
    qrToken,
    wrongCode: code === '000000' ? '000001' : '000000',
  };
}

function postCode(email, code) {
  return supertest(server.url).post('/auth/code').send({ email, code });
}

function postCodeConcurrently(requestCount, email, code) {
  return Promise.all(
    Array.from({ length: requestCount }, () => postCode(email, code)),
  );
}

describe('POST /auth/code', () => {
  it('returns tokens and the user for a valid code', async () => {
    const { user, email, code } = await createCredential();
    const { body } = await postCode(email, code);
    expect(body).toMatchObject({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      user: { id: user.id },
    });
  });

  it('ignores case and surrounding spaces in the e-mail', async () => {
    const { email, code } = await createCredential();
    expect((await postCode(` ${email.toUpperCase()} `, code)).status).toBe(200);
  });

  it('accepts Arabic-Indic digits', async () => {
    const { email, code } = await createCredential();
    expect(
      (
        await postCode(
          email,
          code.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]),
        )
      ).status,
    ).toBe(200);
  });

  it('answers an unknown e-mail as it answers a wrong code', async () => {
    const { email, wrongCode } = await createCredential();
    const wrongCodeResponse = await postCode(email, wrongCode).expect(401);
    const unknownEmailResponse = await postCode(
      'unknown@example.org',
      wrongCode,
    ).expect(401);
    expect(unknownEmailResponse.body).toEqual(wrongCodeResponse.body);
  });

  it('refuses a code after 15 minutes', async () => {
    const { email, code } = await createCredential();
    server.clock.advance(15 * 60_000);
    expect((await postCode(email, code)).body.code).toBe('invalid_code');
  });

  it('refuses an inactive user with 403', async () => {
    const { email, code } = await createCredential({ active: false });
    expect(await postCode(email, code)).toMatchObject({
      status: 403,
      body: { message: 'Account not authorised' },
    });
  });

  it('creates one session for 20 concurrent uses of a code', async () => {
    const { email, code } = await createCredential();
    const responses = await postCodeConcurrently(20, email, code);
    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  it('accepts the code after four concurrent wrong tries', async () => {
    const { email, code, wrongCode } = await createCredential();
    await postCodeConcurrently(4, email, wrongCode);
    expect((await postCode(email, code)).status).toBe(200);
  });

  it('locks the code after five concurrent wrong tries', async () => {
    const { email, code, wrongCode } = await createCredential();
    await postCodeConcurrently(5, email, wrongCode);
    expect((await postCode(email, code)).status).toBe(401);
  });

  it('refuses a code whose QR token was used', async () => {
    const { email, code, qrToken } = await createCredential();
    await supertest(server.url).post('/auth/qr').send({ qrToken }).expect(200);
    expect((await postCode(email, code)).status).toBe(401);
  });
});

describe('POST /auth/qr', () => {
  it('refuses a token after a new code was issued', async () => {
    const { user, qrToken } = await createCredential();
    await issueAccessCode(server, user);
    expect(
      (await supertest(server.url).post('/auth/qr').send({ qrToken })).status,
    ).toBe(401);
  });
});
