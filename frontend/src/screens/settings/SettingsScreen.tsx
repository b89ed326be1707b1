import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Heading, MenuRow, ScrollBody } from '@/components/ui';
import { DAILY_GOALS } from '@/domain/subjectSelection';
import { usePreference, useStores } from '@/store/StoresContext';
import { MAX_CONTENT_WIDTH, radius, SCREEN_GUTTER, space, useTheme } from '@/theme';

import { AccountSummary } from './AccountSummary';
import { PlanRows, ResetRow, UpdateRow } from './ActionRows';
import { DisplayRows } from './DisplayRows';
import { OptionRow } from './OptionRow';
import { ReminderRow } from './ReminderRow';

function Group({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column>
      <Heading variant="detail" color="tertiary" isBold>
        {title}
      </Heading>
      {children}
    </Column>
  );
}

function SettingsGroups() {
  const { t } = useTranslation();
  const { preferences } = useStores();
  return (
    <Column gap="xl" style={styles.groups}>
      <AccountSummary />
      <Group title={t('tabs.study')}>
        <MenuRow
          icon="list"
          title={t('selection.title')}
          onPress={() => router.push('/my-subjects')}
        />
        <OptionRow
          icon="target"
          label={t('settings.dailyGoal')}
          options={DAILY_GOALS.map((count) => ({
            value: count,
            label: t('settings.goalValue', { count }),
          }))}
          value={usePreference('dailyGoal')}
          onChange={(dailyGoal) => preferences.update({ dailyGoal })}
        />
        <ReminderRow />
      </Group>
      <Group title={t('settings.display')}>
        <DisplayRows />
      </Group>
      <Group title={t('settings.purchases')}>
        <PlanRows />
      </Group>
      <Group title={t('settings.app')}>
        <UpdateRow />
        <MenuRow icon="mail" title={t('contact.title')} onPress={() => router.push('/contact')} />
        <MenuRow icon="shield" title={t('privacy.title')} onPress={() => router.push('/privacy')} />
        <MenuRow icon="info" title={t('about.title')} onPress={() => router.push('/about')} />
        <ResetRow />
      </Group>
    </Column>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top;
  return (
    <Column isFlexible style={{ backgroundColor: colors.brand, paddingTop }}>
      {useIsFocused() && <StatusBar style="light" />}
      <View style={[styles.column, styles.header]}>
        <Heading variant="headline" color="onBrand">
          {t('tabs.settings')}
        </Heading>
      </View>
      <View style={[styles.sheet, { backgroundColor: colors.background }]}>
        <Column isFlexible style={styles.column}>
          <ScrollBody>
            <SettingsGroups />
          </ScrollBody>
        </Column>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  header: { paddingHorizontal: SCREEN_GUTTER, paddingTop: space.md, paddingBottom: space.lg },
  sheet: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  groups: { paddingTop: space.xl },
});
