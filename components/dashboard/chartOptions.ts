/** Removes gifted-charts' axes, labels and scrolling; `ChartCard` provides the frame. */
export const BARE_CHART_OPTIONS = {
  hideAxesAndRules: true,
  hideYAxisText: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  xAxisLabelsHeight: 0,
  endSpacing: 0,
  disableScroll: true,
};
