import { lazy, type ReactElement, Suspense, useState } from 'react';
import { View } from 'react-native';

import type { ChartProps } from './plots';

const HEIGHT = 220;

// The chart library stays out of the app's first load.
const LinePlot = lazy(async () => ({ default: (await import('./plots')).LinePlot }));
const BarPlot = lazy(async () => ({ default: (await import('./plots')).BarPlot }));

function Chart({ Plot, ...chart }: ChartProps & { Plot: typeof LinePlot }): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={chart.label}
      style={{ height: HEIGHT, overflow: 'hidden' }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Suspense>
        {width > 0 && chart.points.length > 0 && <Plot {...chart} width={width} height={HEIGHT} />}
      </Suspense>
    </View>
  );
}

export function LineChart(chart: ChartProps): ReactElement {
  return <Chart {...chart} Plot={LinePlot} />;
}

/** For values of zero or more. */
export function BarChart(chart: ChartProps): ReactElement {
  return <Chart {...chart} Plot={BarPlot} />;
}
