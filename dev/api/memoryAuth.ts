import type { Account, AuthRepository } from '@konin-biyori/backend';

/** `onDeleteUser` stands in for the cascade to the user's other rows. */
export function createMemoryAuth(onDeleteUser: (userId: string) => void) {
  const accounts = new Map<string, Account>();
  const userIdsByToken = new Map<string, string>();
  const failures = new Map<string, { failureCount: number; expiresAt: string }>();
  const findByLoginId = (loginId: string) =>
    [...accounts.values()].find((account) => account.loginId === loginId);

  function revokeTokens(userId: string): void {
    for (const [tokenHash, ownerId] of userIdsByToken) {
      if (ownerId === userId) userIdsByToken.delete(tokenHash);
    }
  }

  const repository: AuthRepository = {
    async createUser(id, tokenHash) {
      accounts.set(id, {
        id,
        loginId: null,
        passwordHash: null,
        recoveryCodeHash: null,
        resetAt: null,
      });
      userIdsByToken.set(tokenHash, id);
    },

    async deleteUser(userId) {
      accounts.delete(userId);
      revokeTokens(userId);
      onDeleteUser(userId);
    },

    findAccount: async (loginId) => structuredClone(findByLoginId(loginId)),

    async linkAccount(userId, credential) {
      const account = accounts.get(userId);
      if (account?.loginId !== null) return 'alreadyLinked';
      if (findByLoginId(credential.loginId)) return 'loginIdTaken';
      Object.assign(account, credential);
      return 'linked';
    },

    async recoverAccount(loginId, recoveryCodeHash, secrets) {
      const account = findByLoginId(loginId);
      if (account?.recoveryCodeHash !== recoveryCodeHash) return undefined;
      revokeTokens(account.id);
      return { ...Object.assign(account, secrets) };
    },

    async replaceRecoveryCode({ id, passwordHash }, recoveryCodeHash) {
      const account = accounts.get(id);
      if (account?.passwordHash === passwordHash) account.recoveryCodeHash = recoveryCodeHash;
    },

    findUserIdByToken: async (tokenHash) => userIdsByToken.get(tokenHash),

    async addToken({ id, passwordHash }, tokenHash) {
      if (accounts.get(id)?.passwordHash !== passwordHash) return false;
      userIdsByToken.set(tokenHash, id);
      return true;
    },

    deleteToken: async (tokenHash) => void userIdsByToken.delete(tokenHash),

    async incrementFailures(key, now, expiresAt) {
      const previous = failures.get(key);
      const isCounting = previous !== undefined && previous.expiresAt > now;
      const current = isCounting
        ? { ...previous, failureCount: previous.failureCount + 1 }
        : { failureCount: 1, expiresAt };
      failures.set(key, current);
      return current;
    },

    clearFailures: async (key) => void failures.delete(key),
  };
  return { repository, accounts, userIdsByToken };
}
