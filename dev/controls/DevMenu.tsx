import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/shared/Button';
import { Chip } from '@/components/shared/Chip';
import { Icon } from '@/components/shared/Icon';
import type { FakePush } from '@/dev/fakes/fakePush';
import type { FakeSubscription } from '@/dev/fakes/fakeSubscription';

import { DevDialog } from './DevDialog';

const STORE_DELAY_MS = 4_000;

function SubscriptionControls({ controls }: Pick<FakeSubscription, 'controls'>): ReactNode {
  const { shouldFail, shouldCancel, hasPlans, delayMs } = useStore(controls);
  const toggles = [
    { label: 'Store fails', isOn: shouldFail, change: { shouldFail: !shouldFail } },
    { label: 'Store is slow', isOn: delayMs > 0, change: { delayMs: STORE_DELAY_MS - delayMs } },
    { label: 'Store has no plans', isOn: !hasPlans, change: { hasPlans: !hasPlans } },
    { label: 'Cancel purchases', isOn: shouldCancel, change: { shouldCancel: !shouldCancel } },
  ];
  return toggles.map(({ label, isOn, change }) => (
    <Chip
      key={label}
      role="checkbox"
      label={label}
      isSelected={isOn}
      onPress={() => controls.setState(change)}
    />
  ));
}

function PermissionControl({ controls }: Pick<FakePush, 'controls'>): ReactNode {
  const isDenied = useStore(controls, (state) => state.permission === 'denied');
  return (
    <Chip
      role="checkbox"
      label="Deny notifications"
      isSelected={isDenied}
      onPress={() => controls.setState({ permission: isDenied ? 'granted' : 'denied' })}
    />
  );
}

interface DevMenuProps {
  subscription: FakeSubscription;
  /** Null on a phone, which uses the system's notification permission. */
  push: FakePush | null;
}

/** Controls the fakes. Its tab is narrower than the page padding, so it covers no control. */
export function DevMenu({ subscription, push }: DevMenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Dev menu"
        onPress={() => setIsOpen(true)}
        className="absolute right-0 top-16 h-11 w-4 items-center justify-center rounded-l-icon bg-border"
      >
        <Icon name="build" color="textTertiary" size={10} />
      </Pressable>
    );
  }
  return (
    <DevDialog title="Dev menu">
      <View className="flex-row flex-wrap gap-2">
        <SubscriptionControls controls={subscription.controls} />
        {push && <PermissionControl controls={push.controls} />}
      </View>
      <Button variant="secondary" label="Expire the subscription" onPress={subscription.expire} />
      <Button label="Close the dev menu" onPress={() => setIsOpen(false)} />
    </DevDialog>
  );
}
