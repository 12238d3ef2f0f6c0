import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { StatusBadge } from '@/components/shared/StatusBadge';
import type { Loop } from '@/lib/domain/report';

import { CitationLink } from './CitationLink';

const ROLE_TONES = { trigger: 'hijack', behaviour: 'dump', aftermath: 'evening' } as const;

export function LoopCard({ loop }: { loop: Loop }): ReactNode {
  return (
    <Card>
      <View className="flex-row flex-wrap gap-1.5">
        {loop.steps.map(({ role, label }, index) => (
          <View key={index} className="max-w-full flex-row items-center gap-1.5">
            {index > 0 && <Icon name="arrow-forward" color="textTertiary" size={14} />}
            <View className="shrink">
              <StatusBadge label={label} tone={ROLE_TONES[role]} />
            </View>
          </View>
        ))}
      </View>
      <AppText color="textSecondary">{loop.description}</AppText>
      <CitationLink entryIds={loop.entryIds} />
    </Card>
  );
}
