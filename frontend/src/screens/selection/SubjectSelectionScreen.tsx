import { useTranslation } from 'react-i18next';

import {
  Button,
  Chips,
  Column,
  Divided,
  getSubjectIcon,
  Heading,
  Icon,
  Row,
  Screen,
  ScrollBody,
  Tag,
  Text,
  TopBar,
} from '@/components/ui';
import { createDefaultSelection, DAILY_GOALS, SUBJECT_STATUSES } from '@/domain/subjectSelection';
import { useContent } from '@/hooks/useContent';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useTargetSitting } from '@/hooks/useTargetSitting';
import { navigateBack } from '@/lib/navigation';
import { usePreference, useStores, useToday } from '@/store/StoresContext';
import { getSubjectHue, useTheme } from '@/theme';

import { PassRuleNotice } from './PassRuleNotice';

function SittingAndGoal() {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { preferences } = useStores();
  const today = useToday();
  const sittings = useContent().catalog.examSittings.filter(({ date }) => date >= today);
  return (
    <>
      <Heading>{t('selection.sitting')}</Heading>
      <Chips
        label={t('selection.sitting')}
        options={sittings.map(({ id, date, isConfirmed }) => ({
          value: id,
          label: isConfirmed
            ? formatDate(date)
            : t('selection.plannedDate', { date: formatDate(date) }),
        }))}
        value={useTargetSitting()?.id ?? null}
        onChange={(sittingId) => preferences.update({ sittingId })}
      />
      <Text variant="detail" color="tertiary">
        {t('selection.confirmDates')}
      </Text>
      <Heading>{t('settings.dailyGoal')}</Heading>
      <Chips
        label={t('settings.dailyGoal')}
        options={DAILY_GOALS.map((count) => ({
          value: count,
          label: t('selection.goalOption', { count }),
        }))}
        value={usePreference('dailyGoal')}
        onChange={(dailyGoal) => preferences.update({ dailyGoal })}
      />
    </>
  );
}

/** Every change is saved at once. */
export function SubjectSelectionScreen() {
  const { t } = useTranslation();
  const { preferences } = useStores();
  const subjects = useContent().catalog.subjects.filter(({ plan }) => plan === 'exam');
  const selection = { ...createDefaultSelection(subjects), ...usePreference('subjectSelection') };
  // With large text the notice would fill a fixed footer, so it scrolls with the list.
  const isNoticePinned = useTheme().fontScale <= 1.2;
  const notice = <PassRuleNotice subjects={subjects} selection={selection} />;

  function finishSetup() {
    preferences.update({ subjectSelection: selection, isSetupCardDismissed: true });
    navigateBack();
  }

  return (
    <Screen
      header={<TopBar title={t('selection.title')} />}
      footer={
        <>
          {isNoticePinned && notice}
          <Button label={t('selection.finish')} onPress={finishSetup} />
        </>
      }
    >
      <ScrollBody>
        <SittingAndGoal />
        <Column>
          <Heading>{t('selection.subjects')}</Heading>
          <Text variant="detail" color="tertiary">
            {t('selection.exemptionHint')}
          </Text>
          {subjects.map((subject) => (
            <Divided key={subject.id} gap="sm">
              <Row isWrapping>
                <Icon name={getSubjectIcon(subject)} color={getSubjectHue(subject)} />
                <Text variant="label">{subject.name}</Text>
                {subject.requirement && (
                  <Tag
                    label={t(
                      subject.requirement === 'required'
                        ? 'selection.required'
                        : 'selection.science',
                    )}
                    hue={subject.requirement === 'required' ? 'indigo' : 'teal'}
                  />
                )}
              </Row>
              <Chips
                label={subject.name}
                options={SUBJECT_STATUSES.map((value) => ({
                  value,
                  label: t(`selection.statuses.${value}`),
                }))}
                value={selection[subject.id] ?? 'notTaking'}
                onChange={(status) =>
                  preferences.update({ subjectSelection: { ...selection, [subject.id]: status } })
                }
              />
            </Divided>
          ))}
        </Column>
        {!isNoticePinned && notice}
      </ScrollBody>
    </Screen>
  );
}
