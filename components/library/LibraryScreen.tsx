import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  describeRitual,
  getRitualIcon,
  GROUP_TONES,
  type AnyRitual,
} from '@/components/rituals/ritualDisplay';
import { Card } from '@/components/shared/Card';
import { Chip } from '@/components/shared/Chip';
import { ListRow } from '@/components/shared/ListRow';
import { TabTitle } from '@/components/shared/NavigationHeader';
import { Section } from '@/components/shared/Section';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { TabScreen } from '@/components/shared/TabScreen';
import { RITUALS } from '@/content/rituals';
import type { Slot } from '@/lib/domain/fields';
import { listAssignedSlots } from '@/lib/domain/profile';
import { RITUAL_GROUPS, type RitualGroup } from '@/lib/domain/ritual';
import { useProfile, useRecords } from '@/lib/stores/hooks';

const EVENING_FIRST_GROUPS: RitualGroup[] = ['evening', 'any', 'morning'];

function RitualRow({ ritual }: { ritual: AnyRitual }): ReactNode {
  const { t } = useTranslation();
  const isAssigned = listAssignedSlots(useProfile(), ritual.id).length > 0;
  const tone = GROUP_TONES[ritual.slot];
  return (
    <Card isFlush tone={isAssigned ? tone : undefined}>
      <ListRow
        icon={getRitualIcon(ritual)}
        tone={tone}
        title={ritual.title}
        subtitle={describeRitual(ritual, t)}
        badge={isAssigned && <StatusBadge label={t('library.yours')} tone={tone} />}
        onPress={() => router.push(`/rituals/${ritual.id}`)}
      />
    </Card>
  );
}

/** The `slot` parameter puts the rituals that suit that slot first. */
export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const { slot } = useLocalSearchParams<{ slot?: Slot }>();
  const customRituals = useRecords('customRituals').filter((ritual) => ritual.removedAt === null);
  const rituals = [...customRituals, ...RITUALS];
  const groups = slot === 'evening' ? EVENING_FIRST_GROUPS : RITUAL_GROUPS;

  return (
    <TabScreen key={slot} tone="morning">
      <View className="flex-row flex-wrap items-end justify-between gap-2">
        <TabTitle title={t('library.title')} />
        <Chip
          icon="add"
          label={t('library.writeOwn')}
          onPress={() => router.push('/custom-ritual')}
        />
      </View>
      {groups.map((group) => (
        <Section key={group} title={t(`rituals.groups.${group}`)}>
          {rituals
            .filter((ritual) => ritual.slot === group)
            .map((ritual) => (
              <RitualRow key={ritual.id} ritual={ritual} />
            ))}
        </Section>
      ))}
    </TabScreen>
  );
}
