import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow, Screen, Sheet, Text, TopBar } from '@/components/ui';
import { ListBody } from '@/components/ui/ListBody';

import licenses from '../../../assets/licenses.json';

export function LicensesScreen() {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<{ name: string; text: string } | null>(null);
  return (
    <Screen header={<TopBar title={t('about.licenses')} />}>
      <ListBody
        data={licenses}
        renderItem={({ item }) => (
          <MenuRow
            icon="document"
            title={item.name}
            detail={item.license}
            onPress={() => setOpened(item)}
          />
        )}
      />
      {opened && (
        <Sheet isOpen title={opened.name} onClose={() => setOpened(null)}>
          <Text variant="detail" color="secondary" accessibilityLanguage="en">
            {opened.text}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
