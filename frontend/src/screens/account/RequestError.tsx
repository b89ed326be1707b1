import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/client';
import { OutcomeNotice } from '@/components/ui';

const EXPLAINED_CODES = [
  'unreachable',
  'invalid_credentials',
  'login_id_taken',
  'rate_limited',
] as const;

export function RequestError({ error }: { error: Error | null }) {
  const { t } = useTranslation();
  if (!error) return null;
  const apiError = error instanceof ApiError ? error : null;
  const code = EXPLAINED_CODES.find((candidate) => candidate === apiError?.code) ?? 'unknown';
  return (
    <OutcomeNotice
      message={t(`account.errors.${code}`, {
        count: Math.ceil((apiError?.retryAfterMs ?? 0) / 60_000),
      })}
    />
  );
}
