import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, Row, Text } from '@/components/ui';
import { usePreference, useStores } from '@/store/StoresContext';

export function SetupCard() {
  const { t } = useTranslation();
  const { preferences } = useStores();
  if (usePreference('isSetupCardDismissed')) return null;
  return (
    <Card color="accentTint">
      <Column>
        <Text variant="label">{t('selection.promptTitle')}</Text>
        <Text variant="detail" color="secondary">
          {t('selection.promptMessage')}
        </Text>
      </Column>
      <Row>
        <Button
          label={t('selection.promptAction')}
          isCompact
          isFlexible
          onPress={() => router.push('/my-subjects')}
        />
        <Button
          variant="quiet"
          label={t('common.later')}
          isCompact
          isFlexible
          onPress={() => preferences.update({ isSetupCardDismissed: true })}
        />
      </Row>
    </Card>
  );
}
