import { useTranslation } from 'react-i18next';

import { useDateFormat } from '@/components/shared/useDateFormat';
import type { Report } from '@/lib/domain/report';

/** Returns a report's period and entry count as one line. */
export function useReportScope({ periodStart, periodEnd, entryCount }: Report): string {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormat();
  return t('insights.scope', {
    start: formatShortDate(periodStart),
    end: formatShortDate(periodEnd),
    count: entryCount,
  });
}
