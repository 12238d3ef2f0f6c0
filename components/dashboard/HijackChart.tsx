import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { AppText } from '@/components/shared/AppText';
import { useDateFormat } from '@/components/shared/useDateFormat';
import { COLORS, TINTS } from '@/constants/theme';
import type { ChartPoint } from '@/lib/domain/dashboard';

import { ChartCard, type VisiblePoint } from './ChartCard';
import { BARE_CHART_OPTIONS } from './chartOptions';

const PLOT_HEIGHT = 54;
const LABEL_HEIGHT = 20;
const POINT_RADIUS = 3;

function renderLine(counts: number[], width: number, selectedIndex: number): ReactNode {
  const columnWidth = width / counts.length;
  const maxValue = Math.max(...counts, 1);
  // The chart clips at its baseline, so zero is drawn one point radius above it.
  const getHeight = (count: number): number =>
    POINT_RADIUS + (PLOT_HEIGHT - POINT_RADIUS) * (count / maxValue);
  const data = counts.map((count, index) => ({
    value: getHeight(count),
    dataPointColor: index === selectedIndex ? COLORS.textPrimary : COLORS.hijack,
  }));
  return (
    <View className="overflow-hidden" style={{ height: LABEL_HEIGHT + PLOT_HEIGHT }}>
      <LineChart
        {...BARE_CHART_OPTIONS}
        data={data}
        width={width}
        height={PLOT_HEIGHT}
        yAxisExtraHeight={LABEL_HEIGHT}
        maxValue={PLOT_HEIGHT}
        spacing={columnWidth}
        initialSpacing={columnWidth / 2}
        color={COLORS.hijack}
        thickness={2}
        dataPointsRadius={POINT_RADIUS}
        areaChart
        startFillColor={COLORS.hijack}
        endFillColor={COLORS.hijack}
        startOpacity={TINTS.selectedFill}
        endOpacity={0}
      />
      <View className="absolute inset-0 flex-row">
        {counts.map((count, index) => (
          <AppText
            key={index}
            variant="tab"
            color="textSecondary"
            className="flex-1 text-center"
            style={{ marginTop: PLOT_HEIGHT - getHeight(count) }}
          >
            {count}
          </AppText>
        ))}
      </View>
    </View>
  );
}

export function HijackChart({ points }: { points: ChartPoint[] }): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormat();

  function describeWeek(point: VisiblePoint): string {
    const isCurrentWeek = point === points.at(-1);
    const week = isCurrentWeek
      ? t('dashboard.hijacks.thisWeek')
      : t('dashboard.hijacks.week', { date: formatShortDate(point.localDate) });
    return t('dashboard.hijacks.point', { week, count: point.count });
  }

  return (
    <ChartCard
      title={t('dashboard.hijacks.title')}
      endLabel={t('dashboard.hijacks.thisWeek')}
      points={points}
      describePoint={describeWeek}
      describeCounts={(counts) => t('dashboard.hijacks.summary', { counts: counts.join(', ') })}
      renderChart={renderLine}
    />
  );
}
