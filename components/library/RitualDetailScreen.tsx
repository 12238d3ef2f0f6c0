import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  formatRitualDuration,
  GROUP_TONES,
  isCatalogueRitual,
  type AnyRitual,
} from '@/components/rituals/ritualDisplay';
import { useRitualLookup } from '@/components/rituals/useRitualLookup';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Chip } from '@/components/shared/Chip';
import { MissingScreen } from '@/components/shared/MissingScreen';
import { NavigationHeader, PageTitle } from '@/components/shared/NavigationHeader';
import { Screen } from '@/components/shared/Screen';
import { Section } from '@/components/shared/Section';
import { PlayButton } from '@/components/walkthrough/PlayButton';
import type { CustomRitual } from '@/lib/domain/customRitual';
import type { Ritual } from '@/lib/domain/ritual';

import { AssignmentButtons } from './AssignmentButtons';

function StepList({ ritual }: { ritual: AnyRitual }): ReactNode {
  const { t } = useTranslation();
  const tone = GROUP_TONES[ritual.slot];
  return (
    <Section title={t('library.steps')}>
      <Card tone={tone}>
        {ritual.steps.map((step, index) => (
          <View key={index} className="flex-row gap-3">
            <AppText color={tone} className="min-w-4">
              {index + 1}
            </AppText>
            <AppText className="flex-1">{step}</AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
}

function CatalogueRitualDetail({ ritual }: { ritual: Ritual }): ReactNode {
  const { t } = useTranslation();
  const facts = (
    <AppText variant="caption" color="textTertiary">
      {t('common.pair', {
        first: t(`rituals.groups.${ritual.slot}`),
        second: formatRitualDuration(ritual, t),
      })}
    </AppText>
  );
  return (
    <Screen
      tone={GROUP_TONES[ritual.slot]}
      header={<NavigationHeader trailing={facts} />}
      footer={<AssignmentButtons ritual={ritual} />}
    >
      <PageTitle title={ritual.title.toLowerCase()} description={ritual.summary} />
      <PlayButton ritualId={ritual.id} label={t('library.play')} />
      <StepList ritual={ritual} />
      <Section title={t('library.tips')}>
        {ritual.tips.map((tip) => (
          <AppText key={tip} color="textSecondary">
            {tip}
          </AppText>
        ))}
      </Section>
      {ritual.caution !== null && (
        <Section title={t('library.caution')}>
          <AppText color="textSecondary">{ritual.caution}</AppText>
        </Section>
      )}
    </Screen>
  );
}

function CustomRitualDetail({ ritual }: { ritual: CustomRitual }): ReactNode {
  const { t } = useTranslation();
  const editChip = (
    <Chip
      icon="pencil-outline"
      label={t('common.edit')}
      onPress={() => router.push(`/custom-ritual?id=${ritual.id}`)}
    />
  );
  if (ritual.removedAt !== null) {
    return (
      <Screen tone={GROUP_TONES[ritual.slot]} header={<NavigationHeader />}>
        <PageTitle title={ritual.title} description={t('library.custom.removedNotice')} />
      </Screen>
    );
  }
  return (
    <Screen
      tone={GROUP_TONES[ritual.slot]}
      header={<NavigationHeader trailing={editChip} />}
      footer={<AssignmentButtons ritual={ritual} />}
    >
      <PageTitle title={ritual.title} description={t('library.custom.byline')} />
      <StepList ritual={ritual} />
    </Screen>
  );
}

export function RitualDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const ritual = useRitualLookup().findRitual(id);
  if (!ritual) return <MissingScreen />;
  if (isCatalogueRitual(ritual)) return <CatalogueRitualDetail ritual={ritual} />;
  return <CustomRitualDetail ritual={ritual} />;
}
