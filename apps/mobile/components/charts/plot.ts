import type { LineChartSeries } from 'react-native-chart-kit/v2';
import type { ColorRole, Palette } from '@/theme';

export interface Series {
  label: string;
  /** One for each date; null leaves a gap. */
  values: readonly (number | null)[];
  tone?: Extract<ColorRole, 'brand' | 'info' | 'quiet'>;
  area?: boolean;
  /** The line is dashed from this index on, as for a projection. */
  dashedFrom?: number;
}

/** What chart-kit keeps around its plot, beside the width of the value labels. */
export const PLOT_INSET = { left: 18, right: 18 };

const colorOf = ({ tone = 'brand' }: Pick<Series, 'tone'>, colors: Palette) => colors[tone];

type Datum = Record<string, number | null>;

/** chart-kit dashes whole lines only, so each series becomes a solid and a dashed one that share a point. */
export function plotOf(days: readonly number[], series: readonly Series[], colors: Palette) {
  const data = days.map((day, index) => {
    const datum: Datum = { day };
    series.forEach(({ values, dashedFrom = Infinity }, line) => {
      datum[`solid${line}`] = index <= dashedFrom ? (values[index] ?? null) : null;
      datum[`dashed${line}`] = index >= dashedFrom ? (values[index] ?? null) : null;
    });
    return datum;
  });
  const lines = series.flatMap((one, line): LineChartSeries<Datum>[] => {
    const color = colorOf(one, colors);
    const style = { label: one.label, color, strokeWidth: one.tone === 'quiet' ? 1.5 : 2.5, area: one.area };
    const fill = (fromOpacity: number) => ({
      fromColor: color,
      toColor: color,
      fromOpacity,
      toOpacity: 0.02,
    });
    return [
      { ...style, yKey: `solid${line}`, areaFill: fill(0.28) },
      { ...style, yKey: `dashed${line}`, areaFill: fill(0.08), strokeDasharray: [4, 6] },
    ];
  });
  return { data, lines };
}
