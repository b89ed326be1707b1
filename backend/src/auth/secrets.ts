import { createHash, randomBytes, randomInt } from 'node:crypto';

import { RECOVERY_CODE_LENGTH } from '@konin-biyori/api-contract';
import { hash, verify } from '@node-rs/argon2';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Tokens and recovery codes are random (256 and 80 bits), so a fast hash is enough. */
export function hashRandomSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

export function createToken() {
  const token = randomBytes(32).toString('base64url');
  return { token, tokenHash: hashRandomSecret(token) };
}

/** Hashes `password` with argon2id and pairs it with a new recovery code. */
export async function createAccountSecrets(password: string) {
  const code = Array.from({ length: RECOVERY_CODE_LENGTH }, () =>
    CROCKFORD_ALPHABET.charAt(randomInt(CROCKFORD_ALPHABET.length)),
  ).join('');
  return {
    recoveryCode: code.replace(/.{4}(?!$)/g, '$&-'),
    hashes: { passwordHash: await hash(password), recoveryCodeHash: hashRandomSecret(code) },
  };
}

/** Takes as long without a hash as with one, so that timing does not reveal an unknown login id. */
export async function verifyPassword(passwordHash: string | null | undefined, password: string) {
  if (passwordHash) return verify(passwordHash, password);
  await hash(password);
  return false;
}
