import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Column, MenuRow, Notice, Screen, ScrollBody, SwitchRow, TopBar } from '@/components/ui';
import { usePreference, useStores } from '@/store/StoresContext';

export function PrivacyScreen() {
  const { t } = useTranslation();
  const { preferences } = useStores();
  return (
    <Screen header={<TopBar title={t('privacy.title')} />}>
      <ScrollBody>
        <Notice icon="shield" title={t('privacy.summaryTitle')} message={t('privacy.summary')} />
        <Column>
          <SwitchRow
            icon="alert"
            title={t('privacy.diagnostics')}
            detail={t('privacy.diagnosticsDetail')}
            isOn={usePreference('isDiagnosticsAllowed')}
            onChange={(isDiagnosticsAllowed) => preferences.update({ isDiagnosticsAllowed })}
          />
          <MenuRow
            icon="shield"
            title={t('legal.privacy.title')}
            onPress={() => router.push('/privacy-policy')}
          />
          <MenuRow
            icon="document"
            title={t('legal.terms.title')}
            onPress={() => router.push('/terms')}
          />
          <MenuRow
            icon="user"
            title={t('privacy.manageData')}
            onPress={() => router.push('/account')}
          />
        </Column>
      </ScrollBody>
    </Screen>
  );
}
