import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { RangeLabels } from '@/components/shared/RangeLabels';
import { Scrubber } from '@/components/shared/Scrubber';
import { SectionTitle } from '@/components/shared/Section';
import { useDateFormat } from '@/components/shared/useDateFormat';
import type { ChartPoint } from '@/lib/domain/dashboard';

export type VisiblePoint = ChartPoint & { count: number };

function LockedRange({ pointCount }: { pointCount: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      onPress={() => router.push('/paywall')}
      className="mr-2 min-h-11 flex-row items-center justify-center gap-2 rounded-icon border border-dashed border-borderStrong px-2 active:opacity-75"
      style={{ flex: pointCount }}
    >
      <Icon name="lock-closed-outline" color="textSecondary" size={15} />
      <AppText variant="caption" color="textSecondary" className="shrink">
        {t('dashboard.unlockHistory')}
      </AppText>
    </Pressable>
  );
}

interface ChartCardProps {
  title: string;
  endLabel: string;
  /** Oldest first. Locked points come before the others. */
  points: ChartPoint[];
  describePoint: (point: VisiblePoint) => string;
  /** Returns the text alternative of the chart. */
  describeCounts: (counts: number[]) => string;
  /** Draws `counts` in equal columns across `width`. */
  renderChart: (counts: number[], width: number, selectedIndex: number) => ReactNode;
}

/** Frames a chart: its locked range, its dates, and the value of the tapped point. */
export function ChartCard({
  title,
  endLabel,
  points,
  describePoint,
  describeCounts,
  renderChart,
}: ChartCardProps): ReactNode {
  const { formatShortDate } = useDateFormat();
  const [chartWidth, setChartWidth] = useState(0);
  const [selectedDate, setSelectedDate] = useState<string>();

  const visiblePoints = points.filter((point): point is VisiblePoint => point.count !== null);
  const counts = visiblePoints.map((point) => point.count);
  const lockedCount = points.length - visiblePoints.length;
  const tappedIndex = visiblePoints.findIndex((point) => point.localDate === selectedDate);
  const selectedIndex = tappedIndex === -1 ? visiblePoints.length - 1 : tappedIndex;
  const valueText = describePoint(visiblePoints[selectedIndex]);

  return (
    <Card isDense>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <SectionTitle title={title} />
        <AppText variant="caption" color="textSecondary">
          {valueText}
        </AppText>
      </View>
      <View className="gap-1">
        <View className="flex-row">
          {lockedCount > 0 && <LockedRange pointCount={lockedCount} />}
          <View
            className="min-w-11"
            style={{ flex: visiblePoints.length }}
            onLayout={(event) => setChartWidth(event.nativeEvent.layout.width)}
          >
            <Scrubber
              label={describeCounts(counts)}
              value={selectedIndex}
              maxValue={visiblePoints.length - 1}
              valueText={valueText}
              onChange={(index) => setSelectedDate(visiblePoints[index].localDate)}
            >
              {chartWidth > 0 && renderChart(counts, chartWidth, selectedIndex)}
            </Scrubber>
          </View>
        </View>
        <RangeLabels startLabel={formatShortDate(points[0].localDate)} endLabel={endLabel} />
      </View>
    </Card>
  );
}
