import { type ReactElement } from 'react';
import { BarChart, LineChart } from 'react-native-gifted-charts';

import { type Axis, AXIS_TOP, axisFor } from './axis';

export interface ChartProps {
  /** What a screen reader says in place of the picture. */
  label: string;
  points: readonly { label: string; value: number; flagged?: boolean }[];
  colors: { data: string; flagged: string; grid: string; text: string };
  /** Limits, drawn as dashed lines on a line chart. */
  min?: number | null;
  max?: number | null;
}

type PlotProps = ChartProps & { width: number; height: number };

const AXIS_WIDTH = 52;
const LABEL_WIDTH = 56;
const LABEL_HEIGHT = 44;
const EDGE = LABEL_WIDTH / 2;
const MAX_BAR_WIDTH = 40;

function frameFor({ labels }: Axis, { colors, width, height }: PlotProps): object {
  return {
    width: width - AXIS_WIDTH,
    height: height - LABEL_HEIGHT,
    maxValue: AXIS_TOP,
    noOfSections: labels.length - 1,
    yAxisLabelTexts: labels,
    yAxisLabelWidth: AXIS_WIDTH,
    yAxisTextStyle: { color: colors.text, fontSize: 12 },
    yAxisThickness: 0,
    xAxisColor: colors.grid,
    rulesColor: colors.grid,
    rulesType: 'solid',
    endSpacing: 0,
    disableScroll: true,
  };
}

/** Labels only as many points as fit, each centred on its point and wider than its slot. */
function labelsFor({ points, colors }: PlotProps, slot: number): object[] {
  const every = Math.ceil(LABEL_WIDTH / slot);
  const labelTextStyle = {
    color: colors.text,
    fontSize: 12,
    width: LABEL_WIDTH,
    minWidth: LABEL_WIDTH,
    marginLeft: (slot - LABEL_WIDTH) / 2,
  };
  return points.map(({ label }, index) => (index % every === 0 ? { label, labelTextStyle } : {}));
}

export function LinePlot(props: PlotProps): ReactElement {
  const { points, colors, width, min = null, max = null } = props;
  const axis = axisFor([...points.map((point) => point.value), min, max].filter((value) => value !== null));
  const spacing = (width - AXIS_WIDTH - 2 * EDGE) / Math.max(1, points.length - 1);
  const labels = labelsFor(props, spacing);
  const limitLine = { color: colors.flagged, type: 'dashed', thickness: 2, dashWidth: 6, dashGap: 4 };
  return (
    <LineChart
      {...frameFor(axis, props)}
      data={points.map(({ value, flagged }, index) => ({
        ...labels[index],
        value: axis.heightOf(value),
        dataPointColor: flagged ? colors.flagged : colors.data,
        dataPointRadius: flagged ? 6 : 3,
      }))}
      color={colors.data}
      initialSpacing={EDGE}
      spacing={spacing}
      showReferenceLine1={min !== null}
      referenceLine1Position={axis.heightOf(min ?? 0)}
      referenceLine1Config={limitLine}
      showReferenceLine2={max !== null}
      referenceLine2Position={axis.heightOf(max ?? 0)}
      referenceLine2Config={limitLine}
    />
  );
}

export function BarPlot(props: PlotProps): ReactElement {
  const { points, colors, width } = props;
  const axis = axisFor([0, ...points.map((point) => point.value)]);
  const slot = (width - AXIS_WIDTH - EDGE) / points.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slot * 0.7);
  const labels = labelsFor(props, slot);
  return (
    <BarChart
      {...frameFor(axis, props)}
      data={points.map(({ value, flagged }, index) => ({
        ...labels[index],
        value: axis.heightOf(value),
        frontColor: flagged ? colors.flagged : colors.data,
      }))}
      barWidth={barWidth}
      spacing={slot - barWidth}
      initialSpacing={(EDGE + slot - barWidth) / 8}
      disablePress
    />
  );
}
