import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { BreathCircle } from '@/components/shared/BreathCircle';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { formatDuration } from '@/components/shared/formatDuration';
import { playSuccessHaptic } from '@/components/shared/haptics';
import { returnToToday } from '@/components/shared/navigation';
import { NavigationHeader, PageTitle } from '@/components/shared/NavigationHeader';
import { Screen } from '@/components/shared/Screen';
import { Section } from '@/components/shared/Section';
import { useToast } from '@/components/shared/Toast';
import { useAction } from '@/components/shared/useAction';
import { useAnnouncement } from '@/components/shared/useAnnouncement';
import { toOccurrence } from '@/lib/domain/occurrence';
import { getPauseBreathAt, PAUSE_DURATION_SEC } from '@/lib/domain/urgePause';
import { useNewRecordId, useProfile, useStores } from '@/lib/stores/hooks';

import { TriggerPicker } from './TriggerPicker';
import { usePauseTimer } from './usePauseTimer';

const PACER_DIAMETER = 220;

export function UrgeScreen(): ReactNode {
  const { t } = useTranslation();
  const { urges } = useStores().journal;
  const { shadowDescription } = useProfile();
  const showToast = useToast();
  const id = useNewRecordId();
  const { elapsedSec, isOver, skipPause } = usePauseTimer();
  const [trigger, setTrigger] = useState('');
  const breath = getPauseBreathAt(elapsedSec);
  useAnnouncement(breath ? t(`walkthrough.breath.${breath.kind}`) : t('urge.outcomeTitle'));

  const saving = useAction(async () => {
    await urges.save({ ...toOccurrence(new Date()), id, trigger });
    playSuccessHaptic();
    showToast(t('urge.logged'));
    returnToToday();
  });

  const countdown = !isOver && (
    <AppText role="timer" color="textSecondary" style={{ fontVariant: ['tabular-nums'] }}>
      {formatDuration(PAUSE_DURATION_SEC - elapsedSec)}
    </AppText>
  );
  const footer = isOver ? (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('urge.gotMe')}
        onPress={() => router.replace({ pathname: '/hijack', params: { trigger } })}
      />
      <Button label={t('urge.passed')} onPress={saving.run} />
    </ButtonRow>
  ) : (
    <Button variant="secondary" label={t('urge.skip')} onPress={skipPause} />
  );

  return (
    <Screen
      tone="insight"
      header={<NavigationHeader icon="close" onClose={returnToToday} trailing={countdown} />}
      footer={footer}
    >
      {isOver ? (
        <PageTitle title={t('urge.outcomeTitle')} description={t('urge.outcomeDescription')} />
      ) : (
        <>
          <PageTitle title={t('urge.title')} description={t('urge.guidance')} />
          <View className="grow justify-center">
            <BreathCircle
              breath={breath}
              positionSec={elapsedSec}
              isRunning
              maxDiameter={PACER_DIAMETER}
            />
          </View>
        </>
      )}
      <TriggerPicker trigger={trigger} onChange={setTrigger} />
      {shadowDescription !== null && (
        <Section title={t('urge.shadow')}>
          <AppText color="textSecondary">{shadowDescription}</AppText>
        </Section>
      )}
    </Screen>
  );
}
