import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Illustration } from '@/components/illustrations/Illustration';
import {
  Card,
  Column,
  Heading,
  MenuRow,
  Notice,
  Screen,
  ScrollBody,
  Text,
  TopBar,
} from '@/components/ui';

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<TopBar title={t('about.title')} />}>
      <ScrollBody>
        <Card color="accentTint" gap="xs" isCentered>
          <Illustration name="sunrise" width={132} />
          <Heading variant="headline">{t('common.appName')}</Heading>
          <Text variant="detail" color="secondary">
            {t('about.version', { version: Constants.expoConfig?.version })}
          </Text>
        </Card>
        <Notice hue="amber" message={t('about.unofficial')} />
        <Text variant="cell" color="secondary">
          {t('about.method')}
        </Text>
        <Text variant="detail" color="tertiary">
          {t('about.credits')}
        </Text>
        <Column>
          <MenuRow
            icon="document"
            title={t('about.licenses')}
            onPress={() => router.push('/licenses')}
          />
        </Column>
      </ScrollBody>
    </Screen>
  );
}
