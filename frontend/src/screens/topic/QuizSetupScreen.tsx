import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ItemGate, NotFoundState } from '@/components/AccessGate';
import { ResumeCard } from '@/components/PromptCard';
import { ScoreCard } from '@/components/ScoreCard';
import {
  Button,
  Chips,
  Heading,
  Notice,
  Screen,
  ScrollBody,
  SwitchRow,
  Text,
  TopBar,
} from '@/components/ui';
import type { CatalogSubject, CatalogTopic } from '@/domain/catalog';
import {
  getQuizLength,
  listMatchingIds,
  type QuizOptions,
  quizOptionsSchema,
  selectQuizIds,
} from '@/domain/quizOptions';
import { calculateScore } from '@/domain/scores';
import { useProgressSummary } from '@/hooks/useFocusedStore';
import { useQuizLauncher, useSavedQuizzes } from '@/hooks/useQuizLauncher';
import { usePreference, useStores } from '@/store/StoresContext';

function QuizOptionsForm({ options }: { options: QuizOptions }) {
  const { t } = useTranslation();
  const { preferences } = useStores();
  const changeOptions = (changes: Partial<QuizOptions>) =>
    preferences.update({ quizOptions: { ...options, ...changes } });
  const { shape } = quizOptionsSchema;
  return (
    <>
      <Heading variant="label">{t('setup.length')}</Heading>
      <Chips
        label={t('setup.length')}
        options={shape.length.options.map((value) => ({
          value,
          label: t(`setup.lengths.${value}`),
        }))}
        value={options.length}
        onChange={(length) => changeOptions({ length })}
      />
      <Heading variant="label">{t('setup.order')}</Heading>
      <Chips
        label={t('setup.order')}
        options={shape.order.options.map((value) => ({ value, label: t(`setup.orders.${value}`) }))}
        value={options.order}
        onChange={(order) => changeOptions({ order })}
      />
      <SwitchRow
        icon="target"
        title={t('setup.unsolvedOnly')}
        isOn={options.isUnsolvedOnly}
        onChange={(isUnsolvedOnly) => changeOptions({ isUnsolvedOnly })}
      />
    </>
  );
}

function QuizSetup({ subject, topic }: { subject: CatalogSubject; topic: CatalogTopic }) {
  const { t } = useTranslation();
  const { answers } = useProgressSummary();
  const options = usePreference('quizOptions');
  const startQuiz = useQuizLauncher();
  const savedQuiz = useSavedQuizzes('topic').find(({ scopeId }) => scopeId === topic.id);
  const score = calculateScore(topic.questionIds, answers);
  const matchingIds = listMatchingIds(topic.questionIds, options, answers);
  const count = matchingIds.length;

  function startTopicQuiz() {
    startQuiz({
      source: 'topic',
      scopeId: topic.id,
      itemType: 'question',
      itemIds: selectQuizIds(matchingIds, options, Math.random),
      isShuffled: options.order === 'shuffled',
      initialPercent: score.percent,
    });
  }

  return (
    <Screen
      header={<TopBar />}
      footer={
        <>
          {count === 0 ? (
            <Notice icon="circle" hue="green" message={t('setup.noMatches')} />
          ) : (
            <Text variant="detail" color="secondary" isCentered accessibilityLiveRegion="polite">
              {t('setup.matches', { count, length: getQuizLength(count, options) })}
            </Text>
          )}
          <Button
            label={t(savedQuiz ? 'setup.startOver' : 'common.start')}
            isDisabled={count === 0}
            onPress={startTopicQuiz}
          />
        </>
      }
    >
      <ScrollBody>
        <ScoreCard
          subject={subject}
          title={topic.name}
          detail={`${subject.name} · ${t(`level.${topic.level}`)}`}
          score={score}
        />
        {savedQuiz && <ResumeCard title={t('quiz.savedQuiz')} session={savedQuiz} />}
        <QuizOptionsForm options={options} />
      </ScrollBody>
    </Screen>
  );
}

export function QuizSetupScreen() {
  const { topicId } = useLocalSearchParams<{ topicId: string }>();
  return (
    <ItemGate id={topicId}>
      {({ subject, topic }) =>
        topic ? <QuizSetup subject={subject} topic={topic} /> : <NotFoundState />
      }
    </ItemGate>
  );
}
