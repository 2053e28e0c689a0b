import { expect, test } from 'vitest';
import { sendRequest, signIn } from './requests';

export function defineAuthCases(createBackend) {
  test('the health probe answers 204', async () => {
    expect((await sendRequest(await createBackend(), '/health')).status).toBe(
      204,
    );
  });

  test('a code signs in once', async () => {
    const backend = await createBackend();
    const json = {
      email: backend.worker.email,
      code: (await backend.issueCode(backend.worker)).code,
    };

    const responses = [
      await sendRequest(backend, '/auth/code', { json }),
      await sendRequest(backend, '/auth/code', { json }),
    ];

    expect(responses).toMatchObject([
      {
        status: 200,
        body: {
          user: {
            id: backend.worker.id,
            role: 'worker',
            organisation: { name: 'Test Trust', defaultLocale: 'en' },
          },
        },
      },
      { status: 401, body: { code: 'invalid_code' } },
    ]);
  });

  test('five wrong tries lock a code', async () => {
    const backend = await createBackend();
    const { email } = backend.worker;
    const { code } = await backend.issueCode(backend.worker);
    for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
      await sendRequest(backend, '/auth/code', {
        json: { email, code: code === '000000' ? '000001' : '000000' },
      });
    }

    expect(
      (await sendRequest(backend, '/auth/code', { json: { email, code } }))
        .status,
    ).toBe(401);
  });

  test('a refresh keeps the refresh token and replaces the access token', async () => {
    const backend = await createBackend();
    const { refreshToken, send } = await signIn(backend, backend.worker);

    const refresh = await sendRequest(backend, '/auth/refresh', {
      json: { refreshToken },
    });

    expect(refresh.body).toEqual({
      refreshToken,
      accessToken: expect.any(String),
    });
    expect(await send('/sync/pull')).toMatchObject({
      status: 401,
      body: { code: 'unauthenticated' },
    });
  });

  test('an unknown refresh token has expired', async () => {
    const response = await sendRequest(await createBackend(), '/auth/refresh', {
      json: { refreshToken: 'unknown' },
    });

    expect(response).toMatchObject({
      status: 401,
      body: { code: 'session_expired' },
    });
  });

  test.each([
    [
      'signing out',
      (_backend, phone) => phone.send('/auth/sign-out', { method: 'POST' }),
    ],
    ['deactivation', backend => backend.deactivateWorker()],
  ])('%s revokes the session', async (_name, endSession) => {
    const backend = await createBackend();
    const phone = await signIn(backend, backend.worker);

    await endSession(backend, phone);

    expect(await phone.send('/sync/pull')).toMatchObject({
      status: 401,
      body: { code: 'session_revoked' },
    });
  });
}
