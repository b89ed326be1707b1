import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '@/components/StateMessage';
import { Button, Screen } from '@/components/ui';
import type { AccountGrant } from '@/store/accountStore';
import { useStores } from '@/store/StoresContext';

import { RequestError } from './RequestError';

export function returnToSettings(): void {
  router.dismissTo('/settings');
}

/** Applies a grant to the device. If the device has other progress, `mergeOffer` asks first. */
export function useSignInFlow(onSignedIn: () => void) {
  const { t } = useTranslation();
  const { account } = useStores();
  const [offeredGrant, setOfferedGrant] = useState<AccountGrant | null>(null);
  const decision = useMutation({
    mutationFn: ({ grant, shouldMerge }: { grant: AccountGrant; shouldMerge: boolean }) =>
      account.completeSignIn(grant, shouldMerge),
    onSuccess: onSignedIn,
  });

  async function applyGrant(grant: AccountGrant): Promise<void> {
    if (account.hasProgressToMerge(grant)) return setOfferedGrant(grant);
    await account.completeSignIn(grant, true);
    onSignedIn();
  }

  const mergeOffer = offeredGrant && (
    <Screen
      footer={
        <>
          <RequestError error={decision.error} />
          <Button
            variant="quiet"
            label={t('account.discardLocal')}
            isDisabled={decision.isPending}
            onPress={() => decision.mutate({ grant: offeredGrant, shouldMerge: false })}
          />
          {/* Merge takes the place of the sign-in button, so a late second tap discards nothing. */}
          <Button
            label={t('account.merge')}
            isBusy={decision.isPending}
            onPress={() => decision.mutate({ grant: offeredGrant, shouldMerge: true })}
          />
        </>
      }
    >
      <StateMessage
        drawing="signpost"
        title={t('account.mergeTitle')}
        message={t('account.mergeMessage')}
      />
    </Screen>
  );

  return { applyGrant, mergeOffer };
}
