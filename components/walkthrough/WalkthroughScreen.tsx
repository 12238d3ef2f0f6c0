import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { SubscriberGate } from '@/components/paywall/SubscriberGate';
import { MissingScreen } from '@/components/shared/MissingScreen';
import { findRitual } from '@/content/rituals';
import { findWalkthrough } from '@/content/walkthroughs';

import { Player } from './Player';

export function WalkthroughScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [restartCount, setRestartCount] = useState(0);
  const ritual = findRitual(id);
  const script = findWalkthrough(id);

  if (!ritual || !script) return <MissingScreen />;
  return (
    <SubscriberGate>
      <Player
        key={restartCount}
        ritual={ritual}
        script={script}
        onRestart={() => setRestartCount(restartCount + 1)}
      />
    </SubscriberGate>
  );
}
