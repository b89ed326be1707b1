import {
  type Credentials,
  linkResponseSchema,
  type RecoveryRequest,
  recoveryResponseSchema,
  tokenGrantSchema,
} from '@konin-biyori/api-contract';
import * as z from 'zod';

import type { ApiClient } from './client';

export function createAuthApi(send: ApiClient) {
  return {
    registerAnonymousUser: () =>
      send({ method: 'POST', url: '/auth/anonymous', data: {} }, tokenGrantSchema),
    linkAccount: (token: string, data: Credentials) =>
      send({ method: 'POST', url: '/auth/link', token, data }, linkResponseSchema),
    signIn: (data: Credentials) =>
      send({ method: 'POST', url: '/auth/sign-in', data }, tokenGrantSchema),
    recoverAccount: (data: RecoveryRequest) =>
      send({ method: 'POST', url: '/auth/recover', data }, recoveryResponseSchema),
    signOut: (token: string) =>
      send({ method: 'POST', url: '/auth/sign-out', token, data: {} }, z.unknown()),
    deleteAccount: (token: string) => send({ method: 'DELETE', url: '/me', token }, z.literal('')),
  };
}
