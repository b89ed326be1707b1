import { useTranslation } from 'react-i18next';

import { Markup } from '@/components/markup/Markup';
import { Screen, ScrollBody, TopBar } from '@/components/ui';

function LegalDocument({ name }: { name: 'privacy' | 'terms' }) {
  const { t } = useTranslation();
  return (
    <Screen header={<TopBar title={t(`legal.${name}.title`)} />}>
      <ScrollBody>
        <Markup source={t(`legal.${name}.lines`, { returnObjects: true }).join('\n')} />
      </ScrollBody>
    </Screen>
  );
}

export function PrivacyPolicyScreen() {
  return <LegalDocument name="privacy" />;
}

export function TermsScreen() {
  return <LegalDocument name="terms" />;
}
