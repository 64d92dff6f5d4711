import { type Day, daysBetween } from '@fam/domain/day';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart as Plot } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';
import { Text } from '@/components/kit/Text';
import { useTheme } from '@/context/theme';
import { FONTS } from '@/theme';
import { dateTicks, nearestIndex, valueAxis } from './axes';
import { PLOT_INSET, plotOf, type Series } from './plot';
import { scrubbingProps } from './scrubbing';

export interface LineChartProps {
  /** Ascending. They need not be evenly spaced. */
  dates: readonly Day[];
  series: readonly Series[];
  /** The index of a point that always shows its dot, such as today's. */
  marked?: number;
  selected: number | null;
  onSelect: (index: number) => void;
  axisPrefix?: string;
  fromZero?: boolean;
  height?: number;
  /** The chart in a sentence, for those who cannot see it. */
  summary: string;
  /** One point in words. */
  describe: (index: number) => string;
}

const LABEL_SIZE = 11;
const DATE_LABEL_WIDTH = 58;

/** Values over time. A point is chosen by touch, hover, arrow keys or a screen reader's swipe. */
export function LineChart(props: LineChartProps) {
  const { dates, series, marked, selected, onSelect, axisPrefix = '', fromZero = true, height = 200 } = props;
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const days = useMemo(() => dates.map((date) => daysBetween(dates[0] ?? date, date)), [dates]);
  const { data, lines } = useMemo(() => plotOf(days, series, colors), [days, series, colors]);
  const axis = useMemo(() => {
    const values = series.flatMap((one) => one.values.filter((value) => value !== null));
    return valueAxis(values, axisPrefix, fromZero);
  }, [series, axisPrefix, fromZero]);

  const [first, last] = [dates[0], dates.at(-1)];
  if (!first || !last) return null;

  const labelWidth = Math.max(axis.longestLabel.length * LABEL_SIZE * 0.62 - 4, 1);
  const left = PLOT_INSET.left + labelWidth;
  const plotWidth = width - left - PLOT_INSET.right;
  const span = days.at(-1) ?? 0;
  const xOf = (day: number) => left + plotWidth * (span === 0 ? 0.5 : day / span);
  const current = Math.min(selected ?? marked ?? dates.length - 1, dates.length - 1);
  const scrubbing = scrubbingProps({
    selectAt: (x) => onSelect(nearestIndex(days.map(xOf), x)),
    stepBy: (step) => onSelect(Math.max(0, Math.min(dates.length - 1, current + step))),
  });

  return (
    <View
      style={{ height: height + 16 }}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {plotWidth > 0 && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Plot
            data={data}
            xKey="day"
            series={lines}
            width={width}
            height={height}
            curve="linear"
            theme={{
              background: 'transparent',
              plotBackground: 'transparent',
              grid: colors.line,
              mutedText: colors.quiet,
              typography: { fontFamily: FONTS.normal, axisLabelSize: LABEL_SIZE },
            }}
            accessibilityLabel={props.summary}
            legend={false}
            labelStrategy="hide"
            showHorizontalGridLines
            yDomain={[axis.min, axis.max]}
            yAxisLabelWidth={labelWidth}
            formatYLabel={axis.format}
            showDots
            renderDot={({ x, y, color, dataIndex }) =>
              dataIndex === marked || dates.length === 1 ? <Circle cx={x} cy={y} r={4} fill={color} /> : null
            }
            selectedIndex={selected ?? undefined}
            crosshair={{ color: colors.quiet, opacity: 0.5 }}
            activeDot={{ radius: 5, fill: colors.card, stroke: 'series', strokeWidth: 2.5 }}
          />
          {dateTicks(first, last, Math.min(9, plotWidth / DATE_LABEL_WIDTH)).map(({ date, label }) => (
            <Text
              key={date}
              variant="caption"
              allowFontScaling={false}
              className="absolute bottom-0 text-center text-[11px]"
              style={{ width: DATE_LABEL_WIDTH, left: xOf(daysBetween(first, date)) - DATE_LABEL_WIDTH / 2 }}
            >
              {label}
            </Text>
          ))}
        </View>
      )}
      <View
        {...scrubbing}
        style={[StyleSheet.absoluteFill, scrubbing.style]}
        aria-label={props.summary}
        aria-valuemin={0}
        aria-valuemax={dates.length - 1}
        aria-valuenow={current}
        aria-valuetext={props.describe(current)}
      />
    </View>
  );
}
