import { credentialsSchema } from '@konin-biyori/api-contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '@/store/StoresContext';

import { AccountForm } from './AccountForm';
import { RecoveryCodeView } from './RecoveryCodeView';

export function LinkAccountScreen() {
  const { t } = useTranslation();
  const { account } = useStores();
  const [recoveryCode, setRecoveryCode] = useState<string | null>(null);
  if (recoveryCode) return <RecoveryCodeView recoveryCode={recoveryCode} />;

  return (
    <AccountForm
      title={t('account.link')}
      message={t('account.linkMessage')}
      submitLabel={t('account.linkSubmit')}
      holdsScreen
      schema={credentialsSchema}
      fields={[
        { name: 'loginId', kind: 'loginId', hasHint: true },
        { name: 'password', kind: 'newPassword', hasHint: true },
      ]}
      onSubmit={async (credentials) => setRecoveryCode(await account.linkAccount(credentials))}
    />
  );
}
