import { credentialsSchema } from '@konin-biyori/api-contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, useToast } from '@/components/ui';
import { useStores } from '@/store/StoresContext';

import { AccountForm } from './AccountForm';
import { returnToSettings, useSignInFlow } from './useSignInFlow';

export function SignInScreen() {
  const { t } = useTranslation();
  const { account } = useStores();
  const showToast = useToast();
  const { applyGrant, mergeOffer } = useSignInFlow(() => {
    showToast(t('account.signedIn'));
    returnToSettings();
  });

  return (
    mergeOffer ?? (
      <AccountForm
        title={t('account.signIn')}
        message={t('account.signInMessage')}
        submitLabel={t('account.signIn')}
        schema={credentialsSchema}
        fields={[
          { name: 'loginId', kind: 'loginId' },
          { name: 'password', kind: 'password' },
        ]}
        onSubmit={async (credentials) => applyGrant(await account.requestSignIn(credentials))}
      >
        <Button
          variant="link"
          label={t('account.forgotPassword')}
          isCompact
          onPress={() => router.push('/account/recover')}
        />
      </AccountForm>
    )
  );
}
