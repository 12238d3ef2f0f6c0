import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { playSelectionHaptic } from '@/components/shared/haptics';
import { Icon } from '@/components/shared/Icon';
import { returnToToday } from '@/components/shared/navigation';
import { SyncStatusBar } from '@/components/sync/SyncStatusBar';
import { useServices } from '@/lib/services/services';

const TABS = [
  { name: 'index', labelKey: 'today', icon: 'sunny-outline' },
  { name: 'log', labelKey: 'log', icon: 'list-outline' },
  { name: 'library', labelKey: 'library', icon: 'book-outline' },
  { name: 'dashboard', labelKey: 'dashboard', icon: 'stats-chart-outline' },
  { name: 'profile', labelKey: 'profile', icon: 'person-outline' },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <SyncStatusBar />
      <View role="tablist" className="flex-row">
        {TABS.map(({ name, labelKey, icon }) => {
          const isSelected = state.routes[state.index].name === name;
          const color = isSelected ? 'accent' : 'textTertiary';
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => {
                playSelectionHaptic();
                navigation.navigate(name);
              }}
              className="h-[54px] flex-1 items-center justify-center gap-1 active:opacity-75"
            >
              <Icon name={icon} color={color} size={23} />
              <AppText variant="tab" color={color} numberOfLines={1}>
                {t(`shell.tabs.${labelKey}`)}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

export function TabsLayout(): ReactNode {
  const { reminderScheduler } = useServices();
  useEffect(() => reminderScheduler.onTap(returnToToday), [reminderScheduler]);

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
