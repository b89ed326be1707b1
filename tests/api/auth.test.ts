import type { TokenGrant } from '@konin-biyori/api-contract';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { describeContract } from './describeContract';
import { createCredentials, createRequester, PASSWORD, registerUser } from '../support/apiClient';

describeContract((baseUrl) => {
  const send = createRequester(baseUrl);

  async function createLinkedUser() {
    const user = await registerUser(baseUrl);
    const credentials = createCredentials();
    const { body } = await user.send('POST /auth/link', credentials);
    return {
      ...user,
      credentials,
      recovery: {
        loginId: credentials.loginId,
        recoveryCode: body.recoveryCode,
        newPassword: 'a new password',
      },
    };
  }

  test.each([undefined, 'unknown'])('refuses the token %s', async (token) => {
    expect(await createRequester(baseUrl, token)('GET /me/progress')).toMatchObject({
      status: 401,
      body: { code: 'invalid_token' },
    });
  });

  test('signs in to the user that was linked', async () => {
    const { userId, credentials } = await createLinkedUser();

    expect((await send('POST /auth/sign-in', credentials)).body.userId).toBe(userId);
  });

  test('accepts a login id in full width, upper case and spaces', async () => {
    const user = await registerUser(baseUrl);
    await user.send('POST /auth/link', { loginId: 'hana15', password: PASSWORD });

    const { body } = await send('POST /auth/sign-in', {
      loginId: '\u3000ＨＡＮＡ１５ ',
      password: PASSWORD,
    });

    expect(body.userId).toBe(user.userId);
  });

  test('refuses a wrong password', async () => {
    const { credentials } = await createLinkedUser();

    expect(
      await send('POST /auth/sign-in', { ...credentials, password: 'not the password' }),
    ).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
  });

  test("refuses another user's login id", async () => {
    const { credentials } = await createLinkedUser();
    const otherUser = await registerUser(baseUrl);

    expect(await otherUser.send('POST /auth/link', credentials)).toMatchObject({
      status: 409,
      body: { code: 'login_id_taken' },
    });
  });

  test('does not let a token alone replace the password', async () => {
    const user = await createLinkedUser();

    expect(
      (await user.send('POST /auth/link', { ...user.credentials, password: 'another password' }))
        .status,
    ).toBe(401);
  });

  test('gives a working recovery code when a link is repeated', async () => {
    const user = await createLinkedUser();

    const { body } = await user.send('POST /auth/link', user.credentials);

    expect((await send('POST /auth/recover', { ...user.recovery, ...body })).status).toBe(200);
  });

  test('sets the new password on recovery', async () => {
    const { credentials, recovery } = await createLinkedUser();

    await send('POST /auth/recover', recovery);

    expect(
      (await send('POST /auth/sign-in', { ...credentials, password: 'a new password' })).status,
    ).toBe(200);
  });

  test('revokes the other tokens on recovery', async () => {
    const user = await createLinkedUser();

    await send('POST /auth/recover', user.recovery);

    expect((await user.send('GET /me/progress')).status).toBe(401);
  });

  test('accepts a recovery code once', async () => {
    const { recovery } = await createLinkedUser();

    const responses = await Promise.all([
      send('POST /auth/recover', recovery),
      send('POST /auth/recover', recovery),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  test('checks at most ten of many parallel password guesses', async () => {
    const { credentials } = await createLinkedUser();

    const responses = await Promise.all(
      range(14).map((index) =>
        send('POST /auth/sign-in', { ...credentials, password: `wrong guess ${index}` }),
      ),
    );

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(4);
  });

  test('revokes only the token that signs out', async () => {
    const user = await createLinkedUser();
    const { body } = await send<TokenGrant>('POST /auth/sign-in', user.credentials);

    await user.send('POST /auth/sign-out');

    const responses = await Promise.all([
      user.send('GET /me/progress'),
      createRequester(baseUrl, body.token)('GET /me/progress'),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([401, 200]);
  });

  test('refuses a sign-in to a deleted account', async () => {
    const user = await createLinkedUser();

    await user.send('DELETE /me');

    expect((await send('POST /auth/sign-in', user.credentials)).status).toBe(401);
  });
});
