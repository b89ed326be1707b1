import { groupBy, sumBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SubjectGate } from '@/components/AccessGate';
import { MockScoreCard } from '@/components/charts/MockScoreCard';
import { PendingContent } from '@/components/PendingContent';
import { PromptCard } from '@/components/PromptCard';
import { StateMessage } from '@/components/StateMessage';
import {
  Button,
  Chips,
  Column,
  Divided,
  Heading,
  Metrics,
  Notice,
  Row,
  Screen,
  ScrollBody,
  Text,
  TopBar,
} from '@/components/ui';
import { type CatalogSubject, listQuestionIds } from '@/domain/catalog';
import { getDurationMinutes } from '@/domain/mockExam';
import { createMockPaper, halveSections, selectSections } from '@/domain/mockPaper';
import { useContentRows } from '@/hooks/useContent';
import { useMockExam } from '@/hooks/useMockExam';
import { useStores } from '@/store/StoresContext';

function MockSetup({ subject }: { subject: CatalogSubject }) {
  const { t } = useTranslation();
  const { mockExams, progress } = useStores();
  const { result, isInProgress } = useMockExam(subject.id);
  const query = useContentRows('questions', listQuestionIds(subject));
  const [isHalfLength, setIsHalfLength] = useState(false);
  const [numbersByGroup, setNumbersByGroup] = useState<Record<string, number>>({});
  if (!query.data) return <PendingContent query={query} />;

  const questions = query.data;
  const header = <TopBar title={`${subject.name} ${t('mock.title')}`} />;
  const chosenSections = selectSections(subject.examSections, Object.values(numbersByGroup));
  const sections = isHalfLength ? halveSections(chosenSections) : chosenSections;
  const choiceGroups = Object.entries(
    groupBy(
      subject.examSections.filter(({ choiceGroup }) => choiceGroup !== null),
      ({ choiceGroup }) => String(choiceGroup),
    ),
  );
  const openPaper = () => router.push(`/subject/${subject.id}/paper`);

  function startExam() {
    const { answers } = progress.getSummary();
    const items = createMockPaper({
      sections,
      topics: subject.topics,
      questions,
      isAnswered: (id) => answers.has(id),
      getRandom: Math.random,
    });
    mockExams.startExam({ subjectId: subject.id, isHalfLength, items });
    openPaper();
  }

  if (isInProgress) {
    return (
      <Screen header={header} footer={<Button label={t('mock.resume')} onPress={openPaper} />}>
        <StateMessage
          drawing="bookmark"
          title={t('mock.inProgress')}
          message={t('mock.leaveMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header} footer={<Button label={t('mock.start')} onPress={startExam} />}>
      <ScrollBody>
        {result && (
          <PromptCard
            title={t('mock.lastScore', { score: result.score })}
            detail={t('mock.lastScoreDetail')}
            action={{ label: t('mock.seeResult'), onPress: openPaper }}
          />
        )}
        <Chips
          label={t('mock.length')}
          options={[
            { value: false, label: t('mock.fullLength') },
            { value: true, label: t('mock.halfLength') },
          ]}
          value={isHalfLength}
          onChange={setIsHalfLength}
        />
        <Metrics
          metrics={[
            {
              label: t('result.time'),
              value: t('mock.minutes', { count: getDurationMinutes(isHalfLength) }),
            },
            {
              label: t('mock.questions'),
              value: sumBy(sections, ({ questionCount }) => questionCount),
            },
            { label: t('mock.maxScore'), value: sumBy(sections, ({ points }) => points) },
          ]}
        />
        {choiceGroups.length > 0 && <Heading variant="label">{t('mock.chooseAreas')}</Heading>}
        {choiceGroups.map(([group, groupSections]) => (
          <Chips
            key={group}
            label={t('mock.chooseAreas')}
            options={groupSections.map(({ number, name }) => ({ value: number, label: name }))}
            value={groupSections.find((section) => chosenSections.includes(section))?.number ?? 0}
            onChange={(number) => setNumbersByGroup({ ...numbersByGroup, [group]: number })}
          />
        ))}
        <Column>
          <Heading variant="label">{t('mock.sections')}</Heading>
          {sections.map(({ number, name, questionCount, points }) => (
            <Divided key={number} accessible>
              <Row isSpread>
                <Text>{`${number}. ${name}`}</Text>
                <Text variant="detail" color="tertiary">
                  {t('mock.sectionSize', { count: questionCount, points })}
                </Text>
              </Row>
            </Divided>
          ))}
        </Column>
        <Notice message={t('mock.rules')} />
        <MockScoreCard subject={subject} />
      </ScrollBody>
    </Screen>
  );
}

export function MockSetupScreen() {
  return <SubjectGate>{(subject) => <MockSetup subject={subject} />}</SubjectGate>;
}
