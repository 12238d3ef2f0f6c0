import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/shared/Card';
import { ListRow, RowDivider } from '@/components/shared/ListRow';
import type { TriggerFinding } from '@/lib/domain/report';

import { openCitedEntries } from './CitationLink';

export function TriggerFindings({ triggers }: { triggers: TriggerFinding[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card isFlush>
      {triggers.map(({ label, count, entryIds }, index) => (
        <Fragment key={label}>
          {index > 0 && <RowDivider />}
          <ListRow
            icon="flash-outline"
            tone="hijack"
            title={label}
            subtitle={t('triggers.hijackCount', { count })}
            maxLineCount={2}
            onPress={() => openCitedEntries(entryIds)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
