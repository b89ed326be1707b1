import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, MenuRow, useToast } from '@/components/ui';
import { useStores } from '@/store/StoresContext';

import { RequestError } from './RequestError';

/** A row for one of the two actions that remove the user's data from the device. */
export function ConfirmedActionRow({
  name,
  children,
}: {
  name: 'signOut' | 'deleteAccount';
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  const { account } = useStores();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const action = useMutation({
    mutationFn: account[name],
    onSuccess: () => {
      setIsConfirming(false);
      showToast(t(`account.${name}.done`));
    },
  });

  function openConfirmation() {
    action.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <MenuRow
        icon={name === 'signOut' ? 'signOut' : 'trash'}
        hue={name === 'signOut' ? 'indigo' : 'red'}
        title={t(`account.${name}.name`)}
        onPress={openConfirmation}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t(`account.${name}.title`)}
        message={t(`account.${name}.message`)}
        actions={[
          {
            label: t(`account.${name}.confirm`),
            variant: 'destructive',
            isBusy: action.isPending,
            onPress: () => action.mutate(),
          },
        ]}
        onClose={() => setIsConfirming(false)}
      >
        {children}
        <RequestError error={action.error} />
      </ConfirmSheet>
    </>
  );
}
