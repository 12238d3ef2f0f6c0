import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/shared/Chip';
import { TabTitle } from '@/components/shared/NavigationHeader';
import { ScreenBackground } from '@/components/shared/Screen';
import { TextField } from '@/components/shared/TextField';

import { LogResults, type LogFilter } from './LogResults';

const FILTERS: LogFilter[] = ['all', 'hijack', 'ritualLog', 'dump', 'urge'];

export function LogScreen(): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<LogFilter>('all');
  const deferredQuery = useDeferredValue(query);

  function showEverything(): void {
    setQuery('');
    setFilter('all');
  }

  return (
    <ScreenBackground tone="dump">
      <View className="gap-5 px-6 pb-2.5">
        <TabTitle title={t('log.title')} />
        <View className="gap-2.5">
          <TextField
            label={t('log.search')}
            isLabelHidden
            placeholder={t('log.search')}
            icon="search-outline"
            returnKeyType="search"
            clearButtonMode="while-editing"
            autoCapitalize="none"
            autoCorrect={false}
            value={query}
            onChangeText={setQuery}
          />
          <ChipRow>
            {FILTERS.map((option) => (
              <Chip
                key={option}
                role="radio"
                label={t(`log.filters.${option}`)}
                isSelected={option === filter}
                onPress={() => setFilter(option)}
              />
            ))}
          </ChipRow>
        </View>
      </View>
      <LogResults query={deferredQuery} filter={filter} onShowEverything={showEverything} />
    </ScreenBackground>
  );
}
