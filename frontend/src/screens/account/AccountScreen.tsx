import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Illustration } from '@/components/illustrations/Illustration';
import {
  Card,
  Column,
  Heading,
  MenuRow,
  OutcomeNotice,
  Screen,
  ScrollBody,
  Text,
  TopBar,
} from '@/components/ui';
import { useAccountState } from '@/hooks/useAccountState';
import { useSyncState } from '@/hooks/useFocusedStore';
import { useUnsentCount } from '@/hooks/useUnsentCount';
import { useStores } from '@/store/StoresContext';

import { ConfirmedActionRow } from './ConfirmedActionRow';
import { RequestError } from './RequestError';

export function AccountScreen() {
  const { t } = useTranslation();
  const { account } = useStores();
  const { loginId } = useSyncState();
  const unsentCount = useUnsentCount();
  const leaveAccount = useMutation({ mutationFn: account.continueAnonymously });
  const state = useAccountState();

  return (
    <Screen header={<TopBar title={t('account.title')} />}>
      <ScrollBody>
        <Card color="accentTint" gap="sm" isCentered>
          <Illustration name={state === 'expired' ? 'lock' : 'cloud'} width={132} />
          <Heading variant="subhead" isCentered>
            {loginId ?? t('account.promptTitle')}
          </Heading>
          <Text variant="cell" color="secondary" isCentered>
            {t(`account.explanations.${state}`)}
          </Text>
        </Card>
        <RequestError error={leaveAccount.error} />
        <Column>
          {state === 'anonymous' && (
            <MenuRow
              icon="user"
              title={t('account.link')}
              detail={t('account.linkDetail')}
              onPress={() => router.push('/account/link')}
            />
          )}
          {state !== 'linked' && (
            <MenuRow
              icon="signIn"
              title={t('account.signIn')}
              detail={t('account.signInDetail')}
              onPress={() => router.push('/account/sign-in')}
            />
          )}
          {state === 'expired' && (
            <MenuRow
              icon="user"
              title={t('account.continueAnonymously')}
              detail={t('account.continueAnonymouslyDetail')}
              isBusy={leaveAccount.isPending}
              onPress={() => leaveAccount.mutate()}
            />
          )}
          {state !== 'anonymous' && (
            <ConfirmedActionRow name="signOut">
              {unsentCount > 0 && (
                <OutcomeNotice message={t('account.unsentWarning', { count: unsentCount })} />
              )}
            </ConfirmedActionRow>
          )}
          {state !== 'expired' && <ConfirmedActionRow name="deleteAccount" />}
        </Column>
      </ScrollBody>
    </Screen>
  );
}
