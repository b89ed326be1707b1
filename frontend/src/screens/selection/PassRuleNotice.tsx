import type { Subject } from '@konin-biyori/api-contract';
import { useTranslation } from 'react-i18next';

import { OutcomeNotice } from '@/components/ui';
import { checkPassRule, type SubjectSelection } from '@/domain/subjectSelection';

/** Says whether the selection is enough for a pass, and otherwise what is missing. */
export function PassRuleNotice({
  subjects,
  selection,
}: {
  subjects: Subject[];
  selection: SubjectSelection;
}) {
  const { t } = useTranslation();
  const { missingSubjects, hasIntegratedScience, basicScienceCount, missingBasicScienceCount } =
    checkPassRule(subjects, selection);

  function describeMissingSciences(): string {
    const name = subjects.find(({ requirement }) => requirement === 'integratedScience')?.name;
    if (hasIntegratedScience) return t('selection.needsOneBasic');
    if (basicScienceCount === 0) return t('selection.needsSciences', { name });
    return t('selection.needsMoreScience', { name, count: missingBasicScienceCount });
  }

  const gaps = missingSubjects.map(({ name }) => name);
  if (missingBasicScienceCount > 0) gaps.push(describeMissingSciences());

  if (gaps.length === 0) {
    return (
      <OutcomeNotice
        icon="circle"
        hue="green"
        title={t('selection.complete')}
        message={t('selection.completeMessage')}
      />
    );
  }
  return (
    <OutcomeNotice
      hue="amber"
      title={t('selection.incomplete')}
      message={gaps.join(t('common.listSeparator'))}
    />
  );
}
