/** The three credential fields are null together, for an anonymous user. */
export type Account = {
  id: string;
  loginId: string | null;
  passwordHash: string | null;
  recoveryCodeHash: string | null;
  resetAt: string | null;
};

type SecretHashes = { passwordHash: string; recoveryCodeHash: string };

export type AuthRepository = {
  createUser: (userId: string, tokenHash: string) => Promise<void>;
  /** Deletes the user with their tokens, progress and feedback. */
  deleteUser: (userId: string) => Promise<void>;
  findAccount: (loginId: string) => Promise<Account | undefined>;
  linkAccount: (
    userId: string,
    credential: SecretHashes & { loginId: string },
  ) => Promise<'linked' | 'alreadyLinked' | 'loginIdTaken'>;
  /** Replaces the secrets and revokes every token, if `recoveryCodeHash` is the current one. */
  recoverAccount: (
    loginId: string,
    recoveryCodeHash: string,
    secrets: SecretHashes,
  ) => Promise<Account | undefined>;

  /** Changes nothing if the password has changed since `account` was read. */
  replaceRecoveryCode: (account: Account, recoveryCodeHash: string) => Promise<void>;

  findUserIdByToken: (tokenHash: string) => Promise<string | undefined>;
  /** Returns false if the password has changed since `account` was read. */
  addToken: (account: Account, tokenHash: string) => Promise<boolean>;
  deleteToken: (tokenHash: string) => Promise<void>;

  /** Adds one to the count under `key`. A count that has expired restarts, until `expiresAt`. */
  incrementFailures: (
    key: string,
    now: string,
    expiresAt: string,
  ) => Promise<{ failureCount: number; expiresAt: string }>;
  clearFailures: (key: string) => Promise<void>;
};
