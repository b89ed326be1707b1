import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { MenuRow, useToast } from '@/components/ui';
import { type CatalogSubject, listQuestionIds } from '@/domain/catalog';
import { useDailyPlan } from '@/hooks/useDailyPlan';
import { useMockExam } from '@/hooks/useMockExam';
import { useStores } from '@/store/StoresContext';
import { getSubjectHue } from '@/theme';

/** The ways into a subject other than its topics. Each appears when the subject has its data. */
export function SubjectMenu({ subject }: { subject: CatalogSubject }) {
  const { t } = useTranslation();
  const { openUrl } = useStores().services;
  const showToast = useToast();
  const { currentDay } = useDailyPlan(subject);
  const { isInProgress } = useMockExam(subject.id);
  const { id, wordIds, pageIds, topics, examSections } = subject;
  const storeUrl = Platform.OS === 'ios' ? subject.appStoreUrl : subject.playStoreUrl;
  const card = { isCard: true, hue: getSubjectHue(subject) };

  return (
    <>
      {wordIds.length > 0 && (
        <>
          <MenuRow
            {...card}
            icon="calendar"
            title={t('daily.titleWithDay', { day: currentDay })}
            detail={t('daily.summary')}
            onPress={() => router.push(`/subject/${id}/daily`)}
          />
          <MenuRow
            {...card}
            icon="list"
            title={t('words.all')}
            detail={t('words.allSummary', { count: wordIds.length })}
            onPress={() => router.push(`/subject/${id}/words`)}
          />
          {topics.length > 0 && (
            <MenuRow
              {...card}
              icon="pencil"
              title={t('subject.examPractice')}
              detail={t('subject.examPracticeSummary', { count: listQuestionIds(subject).length })}
              onPress={() => router.push(`/subject/${id}/topics`)}
            />
          )}
        </>
      )}
      {pageIds.length > 0 && (
        <MenuRow
          {...card}
          icon="book"
          title={t('textbook.title')}
          detail={t('textbook.summary', { count: pageIds.length })}
          onPress={() => router.push(`/subject/${id}/textbook`)}
        />
      )}
      {examSections.length > 0 && topics.length > 0 && (
        <MenuRow
          {...card}
          icon="timer"
          title={t('mock.title')}
          detail={t(isInProgress ? 'mock.inProgress' : 'mock.summary')}
          onPress={() => router.push(`/subject/${id}/mock`)}
        />
      )}
      {storeUrl !== null && (
        <MenuRow
          {...card}
          icon="news"
          trailingIcon="external"
          title={t('subject.currentAffairs')}
          detail={t('subject.currentAffairsSummary')}
          onPress={() => void openUrl(storeUrl).catch(() => showToast(t('subject.storeFailed')))}
        />
      )}
    </>
  );
}
