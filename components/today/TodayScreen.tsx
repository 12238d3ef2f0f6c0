import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { DumpCard } from '@/components/dump/DumpCard';
import { TodaySafetyCard } from '@/components/safety/TodaySafetyCard';
import { TabScreen } from '@/components/shared/TabScreen';

import { FloatingActions } from './FloatingActions';
import { Greeting } from './Greeting';
import { ReturnCard } from './ReturnCard';
import { RitualCards } from './RitualCards';
import { WeekDiscs } from './WeekDiscs';

export function TodayScreen(): ReactNode {
  const [actionsHeight, setActionsHeight] = useState(0);
  return (
    <TabScreen tone="accent" overlay={<FloatingActions onHeightChange={setActionsHeight} />}>
      <Greeting />
      <WeekDiscs />
      <View className="gap-2.5" style={{ paddingBottom: actionsHeight }}>
        <TodaySafetyCard />
        <ReturnCard />
        <RitualCards />
        <DumpCard />
      </View>
    </TabScreen>
  );
}
