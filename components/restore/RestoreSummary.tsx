import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Section } from '@/components/shared/Section';
import { RESTORABLE_COLLECTION_NAMES } from '@/lib/domain/parseExportRecord';
import type { RestoreCounts, RestorePreview } from '@/lib/stores/restoreJournal';

const COUNT_KEYS: (keyof RestoreCounts)[] = [
  'newCount',
  'updatedCount',
  'presentCount',
  'deletedCount',
];
const MAX_LISTED_INVALID_COUNT = 100;

function SummaryLine({ label, detail }: { label: string; detail: string }): ReactNode {
  return (
    <View accessible>
      <AppText>{label}</AppText>
      <AppText variant="caption" color="textTertiary">
        {detail}
      </AppText>
    </View>
  );
}

export function RestoreSummary({ preview }: { preview: RestorePreview }): ReactNode {
  const { t } = useTranslation();
  const { counts, invalidRecords, hasProfileChanges, recordsToRestore } = preview;
  const unlistedCount = invalidRecords.length - MAX_LISTED_INVALID_COUNT;

  return (
    <>
      <Section title={t('restore.contents')}>
        <Card tone="evening">
          {RESTORABLE_COLLECTION_NAMES.map((name) => {
            const detail = COUNT_KEYS.filter((key) => counts[name][key] > 0)
              .map((key) => t(`restore.counts.${key}`, { count: counts[name][key] }))
              .join(t('common.separator'));
            return (
              detail !== '' && (
                <SummaryLine key={name} label={t(`restore.collections.${name}`)} detail={detail} />
              )
            );
          })}
          {preview.skippedReportCount > 0 && (
            <SummaryLine
              label={t('restore.collections.reports')}
              detail={t('restore.skippedCount', { count: preview.skippedReportCount })}
            />
          )}
          {hasProfileChanges && (
            <SummaryLine
              label={t('restore.collections.profile')}
              detail={t('restore.profileChanges')}
            />
          )}
          {recordsToRestore.length === 0 && !hasProfileChanges && (
            <AppText color="textSecondary">{t('restore.nothingNew')}</AppText>
          )}
        </Card>
        <AppText variant="caption" color="textTertiary">
          {t('restore.exclusions')}
        </AppText>
      </Section>
      {invalidRecords.length > 0 && (
        <Section title={t('restore.invalid', { count: invalidRecords.length })}>
          <Card tone="hijack">
            {invalidRecords
              .slice(0, MAX_LISTED_INVALID_COUNT)
              .map(({ collectionName, index, reason, field }) => (
                <SummaryLine
                  key={`${collectionName}:${index}`}
                  label={t('restore.invalidRecord', {
                    collection: t(`restore.collections.${collectionName}`),
                    number: index + 1,
                  })}
                  detail={t(`restore.reasons.${reason}`, { field })}
                />
              ))}
            {unlistedCount > 0 && (
              <AppText color="textSecondary">
                {t('restore.moreInvalid', { count: unlistedCount })}
              </AppText>
            )}
          </Card>
        </Section>
      )}
    </>
  );
}
