import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { useToday } from '@/lib/stores/clock';
import { useRecord } from '@/lib/stores/hooks';

export function DumpCard(): ReactNode {
  const { t } = useTranslation();
  const dump = useRecord('dumps', useToday());
  return (
    <Card isFlush tone="dump">
      <ListRow
        icon="create-outline"
        tone="dump"
        title={t('dump.name')}
        subtitle={dump ? t('dump.wordsToday', { count: dump.wordCount }) : t('dump.invitation')}
        onPress={() => router.push('/dump')}
      />
    </Card>
  );
}
