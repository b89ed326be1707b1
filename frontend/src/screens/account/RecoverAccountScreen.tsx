import { type RecoveryRequest, recoveryRequestSchema } from '@konin-biyori/api-contract';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui';
import { useStores } from '@/store/StoresContext';

import { AccountForm } from './AccountForm';
import { RecoveryCodeView } from './RecoveryCodeView';
import { useSignInFlow } from './useSignInFlow';

export function RecoverAccountScreen() {
  const { t } = useTranslation();
  const { account } = useStores();
  const showToast = useToast();
  const [recoveryCode, setRecoveryCode] = useState<string | null>(null);
  const [isSignedIn, setIsSignedIn] = useState(false);
  const { applyGrant, mergeOffer } = useSignInFlow(() => setIsSignedIn(true));
  // The old code is spent and the new one comes after the offer, so the offer cannot be skipped.
  usePreventRemove(mergeOffer !== null && !isSignedIn, () => showToast(t('account.mergeTitle')));

  async function recoverAccount(request: RecoveryRequest) {
    const grant = await account.requestRecovery(request);
    setRecoveryCode(grant.recoveryCode);
    await applyGrant(grant);
  }

  if (isSignedIn && recoveryCode) return <RecoveryCodeView recoveryCode={recoveryCode} />;
  return (
    mergeOffer ?? (
      <AccountForm
        title={t('account.recover')}
        message={t('account.recoverMessage')}
        submitLabel={t('account.recoverSubmit')}
        holdsScreen
        schema={recoveryRequestSchema}
        fields={[
          { name: 'loginId', kind: 'loginId' },
          { name: 'recoveryCode', kind: 'recoveryCode' },
          { name: 'newPassword', kind: 'newPassword', hasHint: true },
        ]}
        onSubmit={recoverAccount}
      />
    )
  );
}
