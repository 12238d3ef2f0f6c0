import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/shared/IconButton';
import { PageTitle } from '@/components/shared/NavigationHeader';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { Screen } from '@/components/shared/Screen';
import { SectionTitle } from '@/components/shared/Section';
import { TextLink } from '@/components/shared/TextLink';
import { useAnnouncement } from '@/components/shared/useAnnouncement';

const STEP_COUNT = 3;

interface OnboardingStepProps {
  stepNumber: number;
  title: string;
  description: string;
  onBack: () => void;
  onSkip?: () => void;
  footer: ReactNode;
  children: ReactNode;
}

export function OnboardingStep({
  stepNumber,
  title,
  description,
  onBack,
  onSkip,
  footer,
  children,
}: OnboardingStepProps): ReactNode {
  const { t } = useTranslation();
  const progressText = t('onboarding.progress', { stepNumber, stepCount: STEP_COUNT });
  useAnnouncement(progressText);

  const header = (
    <View className="flex-row items-center gap-8 px-6 pb-4 pt-3">
      <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
      <View className="flex-1">
        <ProgressBar tone="accent" fraction={stepNumber / STEP_COUNT} />
      </View>
      <View className="min-w-11">
        {onSkip && (
          <TextLink
            variant="body"
            color="textSecondary"
            label={t('common.skip')}
            onPress={onSkip}
          />
        )}
      </View>
    </View>
  );

  return (
    <Screen key={stepNumber} tone="accent" header={header} footer={footer}>
      <View className="gap-2">
        <SectionTitle title={progressText} />
        <PageTitle title={title} description={description} />
      </View>
      {children}
    </Screen>
  );
}
