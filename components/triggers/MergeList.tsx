import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { SectionTitle } from '@/components/shared/Section';
import { TextLink } from '@/components/shared/TextLink';
import { useAction } from '@/components/shared/useAction';
import type { TriggerMerge } from '@/lib/domain/triggerMerge';
import { useStores } from '@/lib/stores/hooks';

export function MergeList({ merges }: { merges: TriggerMerge[] }): ReactNode {
  const { t } = useTranslation();
  const undoing = useAction(useStores().journal.triggerMerges.remove, t('common.changeFailed'));

  if (merges.length === 0) return null;
  return (
    <Card tone="hijack">
      <SectionTitle title={t('triggers.mergedByYou')} />
      {merges.map(({ id, sourceTrigger, targetTrigger }) => (
        <View key={id} className="-my-1.5 flex-row items-center gap-3">
          <AppText color="textSecondary" className="flex-1">
            {t('triggers.mergeSummary', { sourceTrigger, targetTrigger })}
          </AppText>
          <TextLink
            variant="body"
            label={t('triggers.undo')}
            accessibilityLabel={t('triggers.undoMerge', { sourceTrigger })}
            onPress={() => undoing.run(id)}
          />
        </View>
      ))}
    </Card>
  );
}
