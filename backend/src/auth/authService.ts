import { randomUUID } from 'node:crypto';

import type { Credentials, RecoveryRequest, TokenGrant } from '@konin-biyori/api-contract';

import type { Account } from './repository';
import { createAccountSecrets, createToken, hashRandomSecret, verifyPassword } from './secrets';
import { createRateLimitError, ProblemError } from '../http/problems';
import type { RouteContext } from '../http/types';

const MAX_FAILURE_COUNT = 10;
const FAILURE_WINDOW_MS = 15 * 60_000;

type SecretField = 'password' | 'recoveryCode';

function createCredentialsError(field: SecretField): ProblemError {
  return new ProblemError(
    401,
    'invalid_credentials',
    `loginId and ${field} do not match an account`,
  );
}

function getFailureKey(loginId: string, field: SecretField): string {
  return hashRandomSecret(`${field}:${loginId}`);
}

export function createAuthService({ repositories: { auth }, getNow }: RouteContext) {
  /** Counts the request as a failure before it is checked, so parallel guesses share the limit. */
  async function limitFailures(
    loginId: string,
    field: SecretField,
    findMatch: () => Promise<Account | undefined>,
  ) {
    const now = getNow();
    const key = getFailureKey(loginId, field);
    const windowEnd = new Date(now.getTime() + FAILURE_WINDOW_MS).toISOString();
    const { failureCount, expiresAt } = await auth.incrementFailures(
      key,
      now.toISOString(),
      windowEnd,
    );
    if (failureCount > MAX_FAILURE_COUNT) {
      throw createRateLimitError(
        `${MAX_FAILURE_COUNT} ${field} failures`,
        Date.parse(expiresAt) - now.getTime(),
      );
    }
    const account = await findMatch();
    if (!account) throw createCredentialsError(field);
    await auth.clearFailures(key);
    return account;
  }

  function verifyCredentials({ loginId, password }: Credentials): Promise<Account> {
    return limitFailures(loginId, 'password', async () => {
      const account = await auth.findAccount(loginId);
      return (await verifyPassword(account?.passwordHash, password)) ? account : undefined;
    });
  }

  async function grantToken(account: Account): Promise<TokenGrant> {
    const { token, tokenHash } = createToken();
    if (!(await auth.addToken(account, tokenHash))) throw createCredentialsError('password');
    return {
      token,
      userId: account.id,
      resetAt: account.resetAt,
      serverTime: getNow().toISOString(),
    };
  }

  return {
    async registerAnonymousUser(): Promise<TokenGrant> {
      const userId = randomUUID();
      const { token, tokenHash } = createToken();
      await auth.createUser(userId, tokenHash);
      return { token, userId, resetAt: null, serverTime: getNow().toISOString() };
    },

    /** Repeating a link with the same credentials replaces the recovery code. */
    async linkAccount(userId: string, credentials: Credentials) {
      const { loginId, password } = credentials;
      const { recoveryCode, hashes } = await createAccountSecrets(password);
      const outcome = await auth.linkAccount(userId, { loginId, ...hashes });
      if (outcome === 'loginIdTaken') {
        throw new ProblemError(
          409,
          'login_id_taken',
          `loginId "${loginId}" belongs to another user`,
        );
      }
      if (outcome === 'alreadyLinked') {
        if ((await auth.findAccount(loginId))?.id !== userId) {
          throw new ProblemError(
            409,
            'already_linked',
            `the user has a loginId other than "${loginId}"`,
          );
        }
        await auth.replaceRecoveryCode(
          await verifyCredentials(credentials),
          hashes.recoveryCodeHash,
        );
      }
      return { recoveryCode };
    },

    signIn: async (credentials: Credentials) => grantToken(await verifyCredentials(credentials)),

    async recoverAccount({ loginId, recoveryCode, newPassword }: RecoveryRequest) {
      const secrets = await createAccountSecrets(newPassword);
      const account = await limitFailures(loginId, 'recoveryCode', () =>
        auth.recoverAccount(loginId, hashRandomSecret(recoveryCode), secrets.hashes),
      );
      await auth.clearFailures(getFailureKey(loginId, 'password'));
      return { ...(await grantToken(account)), recoveryCode: secrets.recoveryCode };
    },
  };
}
