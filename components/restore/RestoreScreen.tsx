import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { EmptyContent, LoadingContent } from '@/components/shared/ContentStates';
import { NavigationHeader, PageTitle } from '@/components/shared/NavigationHeader';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { Screen } from '@/components/shared/Screen';
import { useAnnouncement } from '@/components/shared/useAnnouncement';

import { RestoreSummary } from './RestoreSummary';
import { useRestoreFlow, type RestoreStep } from './useRestoreFlow';

function StepContent({ step }: { step: RestoreStep }): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(step.status === 'failed' ? t(`restore.failures.${step.cause}.title`) : undefined);
  switch (step.status) {
    case 'idle':
      return (
        <EmptyContent
          icon="download-outline"
          tone="evening"
          {...t('restore.intro', { returnObjects: true })}
        />
      );
    case 'reading':
      return <LoadingContent message={t('restore.reading')} />;
    case 'failed':
      return (
        <EmptyContent
          icon="alert-circle-outline"
          tone="hijack"
          {...t(`restore.failures.${step.cause}`, { returnObjects: true })}
        />
      );
    case 'ready':
      return <RestoreSummary preview={step} />;
    case 'restoring':
      return (
        <View className="grow justify-center gap-4">
          <AppText color="textSecondary" className="text-center">
            {t('restore.progress', {
              restoredCount: step.restoredCount,
              totalCount: step.totalCount,
            })}
          </AppText>
          <ProgressBar
            tone="evening"
            fraction={step.restoredCount / Math.max(step.totalCount, 1)}
          />
        </View>
      );
    case 'done':
      return (
        <EmptyContent
          icon="checkmark-circle-outline"
          tone="success"
          title={t('restore.done', { count: step.restoredCount })}
          message={t('restore.doneMessage')}
        />
      );
  }
}

export function RestoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { step, chooseFile, restorePreview } = useRestoreFlow();

  function renderFooter(): ReactNode {
    if (step.status === 'reading' || step.status === 'restoring') return null;
    if (step.status === 'done')
      return <Button label={t('restore.openLog')} onPress={() => router.dismissTo('/log')} />;
    if (step.status === 'ready' && (step.recordsToRestore.length > 0 || step.hasProfileChanges)) {
      return (
        <Button
          label={t('restore.confirm', { count: step.recordsToRestore.length })}
          onPress={() => restorePreview(step)}
        />
      );
    }
    return (
      <Button
        label={step.status === 'idle' ? t('restore.choose') : t('restore.chooseAnother')}
        onPress={chooseFile}
      />
    );
  }

  return (
    <Screen tone="evening" header={<NavigationHeader />} footer={renderFooter()}>
      <PageTitle title={t('restore.title')} />
      <StepContent step={step} />
    </Screen>
  );
}
