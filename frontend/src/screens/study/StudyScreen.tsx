import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps, Column, Heading, Row, Screen } from '@/components/ui';
import { CardSeparator, ListBody } from '@/components/ui/ListBody';
import type { CatalogSubject } from '@/domain/catalog';
import { useOrderedSubjects } from '@/hooks/useOrderedSubjects';
import { MIN_TARGET_SIZE, space } from '@/theme';

import { RecommendedQuizCard } from './RecommendedQuizCard';
import { SetupCard } from './SetupCard';
import { ApplicationNotice, StudyHeader } from './StudyHeader';
import { SubjectCard } from './SubjectCard';

type Section = { title: string; subjects: CatalogSubject[]; link?: ButtonProps };

export function StudyScreen() {
  const { t } = useTranslation();

  const { chosenSubjects, otherSubjects, foundationSubjects } = useOrderedSubjects();
  const sections: Section[] = [
    {
      title: t('study.examSubjects'),
      subjects: chosenSubjects,
      link: { label: t('study.chooseSubjects'), onPress: () => router.push('/my-subjects') },
    },
    { title: t('study.otherSubjects'), subjects: otherSubjects },
    {
      title: t('plan.name'),
      subjects: foundationSubjects,
      link: { label: t('plan.about'), onPress: () => router.push('/paywall') },
    },
  ];

  return (
    <Screen isTab>
      <ListBody
        data={sections.flatMap((section) =>
          section.subjects.map((subject) => ({ section, subject })),
        )}
        keyExtractor={({ subject }) => subject.id}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            <StudyHeader />
            <ApplicationNotice />
            <RecommendedQuizCard />
            <SetupCard />
          </Column>
        }
        renderItem={({ item: { section, subject } }) => (
          <>
            {subject === section.subjects[0] && (
              <Row isSpread style={styles.sectionHeading}>
                <Heading>{section.title}</Heading>
                {section.link && <Button variant="link" isCompact {...section.link} />}
              </Row>
            )}
            <SubjectCard subject={subject} />
          </>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: space.sm },
  sectionHeading: { minHeight: MIN_TARGET_SIZE, alignContent: 'center' },
});
