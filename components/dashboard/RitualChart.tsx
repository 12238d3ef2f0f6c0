import { sum } from 'es-toolkit/math/sum';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { useDateFormat } from '@/components/shared/useDateFormat';
import { COLORS, getTint } from '@/constants/theme';
import type { ChartPoint } from '@/lib/domain/dashboard';
import { SLOTS } from '@/lib/domain/fields';

import { ChartCard } from './ChartCard';
import { BARE_CHART_OPTIONS } from './chartOptions';

const CHART_HEIGHT = 44;
const BAR_WIDTH_FRACTION = 0.64;
/** A day without rituals is drawn as a stub, so that it does not look like missing data. */
const STUB_VALUE = 0.16;
const COLORS_BY_COUNT = [COLORS.borderStrong, getTint('success', 0.5), COLORS.success];

function renderBars(counts: number[], width: number, selectedIndex: number): ReactNode {
  const columnWidth = width / counts.length;
  const barWidth = columnWidth * BAR_WIDTH_FRACTION;
  const bars = counts.map((count, index) => ({
    value: Math.max(count, STUB_VALUE),
    frontColor: index === selectedIndex ? COLORS.textPrimary : COLORS_BY_COUNT[count],
  }));
  return (
    <View className="overflow-hidden" style={{ height: CHART_HEIGHT }}>
      <BarChart
        {...BARE_CHART_OPTIONS}
        data={bars}
        width={width}
        height={CHART_HEIGHT}
        yAxisExtraHeight={0}
        maxValue={SLOTS.length}
        barWidth={barWidth}
        barBorderRadius={barWidth / 2}
        spacing={columnWidth - barWidth}
        initialSpacing={(columnWidth - barWidth) / 2}
        disablePress
      />
    </View>
  );
}

export function RitualChart({ points }: { points: ChartPoint[] }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useDateFormat();
  return (
    <ChartCard
      title={t('dashboard.rituals.title', { dayCount: points.length })}
      endLabel={t('calendar.today')}
      points={points}
      describePoint={({ localDate, count }) =>
        t('dashboard.rituals.point', { date: formatRelativeDate(localDate), count })
      }
      describeCounts={(counts) =>
        t('dashboard.rituals.summary', { count: sum(counts), dayCount: counts.length })
      }
      renderChart={renderBars}
    />
  );
}
