import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IdentityFields } from '@/components/profile/IdentityFields';
import { ReminderTimeRows } from '@/components/reminders/ReminderTimeRows';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { createFormResolver } from '@/components/shared/formResolver';
import { useAction } from '@/components/shared/useAction';
import { buildInitialProfile, NO_RITUALS } from '@/lib/domain/onboarding';
import {
  DEFAULT_REMINDER_TIMES,
  identityFormSchema,
  type IdentityFormValues,
} from '@/lib/domain/profile';
import { useServices } from '@/lib/services/services';
import { clearDeviceAndSignOut } from '@/lib/stores/accountActions';
import { useStores } from '@/lib/stores/hooks';

import { OnboardingStep } from './OnboardingStep';
import { RitualChooser } from './RitualChooser';

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const stores = useStores();
  const [stepNumber, setStepNumber] = useState(1);
  const [ritualIds, setRitualIds] = useState(NO_RITUALS);
  const [reminderTimes, setReminderTimes] = useState(DEFAULT_REMINDER_TIMES);
  const identityForm = useForm<IdentityFormValues>({
    resolver: createFormResolver(identityFormSchema),
    defaultValues: { displayName: '', shadowDescription: '' },
  });

  const signOut = useAction(
    () => clearDeviceAndSignOut(stores, services),
    t('account.signOutFailed'),
  );

  const completion = useAction(async (shouldRequestPermission: boolean) => {
    if (shouldRequestPermission) await stores.reminders.requestPermission();
    const answers = { identity: identityForm.getValues(), ritualIds, reminderTimes };
    await stores.profile.save(buildInitialProfile(stores.member, answers, new Date()));
    router.push('/paywall');
  });

  function skipRituals(): void {
    setRitualIds(NO_RITUALS);
    setStepNumber(3);
  }

  if (stepNumber === 1) {
    const submitIdentity = identityForm.handleSubmit(() => setStepNumber(2));
    return (
      <OnboardingStep
        stepNumber={1}
        title={t('onboarding.identity.title')}
        description={t('onboarding.identity.description')}
        onBack={signOut.run}
        footer={<Button label={t('onboarding.continue')} onPress={submitIdentity} />}
      >
        <IdentityFields form={identityForm} />
      </OnboardingStep>
    );
  }

  if (stepNumber === 2) {
    return (
      <OnboardingStep
        stepNumber={2}
        title={t('onboarding.rituals.title')}
        description={t('onboarding.rituals.description')}
        onBack={() => setStepNumber(1)}
        onSkip={skipRituals}
        footer={<Button label={t('onboarding.continue')} onPress={() => setStepNumber(3)} />}
      >
        <RitualChooser ritualIds={ritualIds} onChange={setRitualIds} />
      </OnboardingStep>
    );
  }

  return (
    <OnboardingStep
      stepNumber={3}
      title={t('onboarding.reminders.title')}
      description={t('onboarding.reminders.description')}
      onBack={() => setStepNumber(2)}
      onSkip={() => completion.run(false)}
      footer={
        <Button
          label={t('reminders.turnOn')}
          isBusy={completion.isRunning}
          onPress={() => completion.run(true)}
        />
      }
    >
      <Card isFlush>
        <ReminderTimeRows
          times={reminderTimes}
          onChange={(changes) => setReminderTimes({ ...reminderTimes, ...changes })}
        />
      </Card>
    </OnboardingStep>
  );
}
