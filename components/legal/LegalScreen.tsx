import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { NavigationHeader, PageTitle } from '@/components/shared/NavigationHeader';
import { Screen } from '@/components/shared/Screen';
import { Section } from '@/components/shared/Section';

function LegalScreen({ documentName }: { documentName: 'privacy' | 'terms' }): ReactNode {
  const { t } = useTranslation();
  const { title, summary, sections } = t(`legal.${documentName}`, { returnObjects: true });
  return (
    <Screen tone="evening" header={<NavigationHeader />}>
      <PageTitle title={title} />
      <AppText variant="lead">{summary}</AppText>
      {sections.map((section) => (
        <Section key={section.title} title={section.title}>
          <AppText color="textSecondary">{section.body}</AppText>
        </Section>
      ))}
    </Screen>
  );
}

export function PrivacyScreen(): ReactNode {
  return <LegalScreen documentName="privacy" />;
}

export function TermsScreen(): ReactNode {
  return <LegalScreen documentName="terms" />;
}
