import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Text } from 'react-native-svg';

import { formatGlucose } from '../../../domain/glucose/units';
import { formatClockTime } from '../../../domain/time/localTime';
import { useSettings } from '../../../hooks/useSettings';
import { use24HourClock } from '../../../hooks/useTime';
import { useTheme } from '../../../theme/ThemeProvider';
import { FONT_FAMILIES, TYPOGRAPHY } from '../../../theme/typography';
import type { ChartLayout } from '../calculateChartLayout';

/** Space around the plot area for the axis labels and the largest marker. */
const MARGINS_PX = { left: 32, right: 8, top: 10, bottom: 30 };

interface ChartPlotProps {
  layout: ChartLayout;
  isNewestOld: boolean;
  width: number;
  height: number;
}

export function ChartPlot({ layout, isNewestOld, width, height }: ChartPlotProps): ReactElement {
  const { colors } = useTheme();
  const { unit } = useSettings();
  const uses24HourClock = use24HourClock();
  const { points, forecastPoint, thresholds, ticks } = layout;
  const [newestPoint, ...earlierPoints] = points;
  const { left, right, top, bottom } = MARGINS_PX;
  const scaleX = (x: number): number => left + x * (width - left - right);
  const scaleY = (y: number): number => top + y * (height - top - bottom);
  const labelProps = {
    fill: colors.textSecondary,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TYPOGRAPHY.caption.fontSize,
  };

  return (
    <Svg width={width} height={height}>
      {thresholds.map(({ mgdl, y }) => (
        <G key={mgdl} transform={`translate(0 ${scaleY(y)})`}>
          <Text {...labelProps} transform="translate(0 4)">
            {formatGlucose(mgdl, unit)}
          </Text>
          <Line
            x1={left}
            x2={width}
            stroke={colors.textSecondary}
            strokeOpacity={0.55}
            strokeDasharray="4 5"
          />
        </G>
      ))}
      {ticks.map(({ at, x }, index) => (
        <Text
          key={index}
          {...labelProps}
          transform={`translate(${scaleX(x)} ${height - 4})`}
          textAnchor={index === 0 ? 'start' : 'middle'}
        >
          {index === ticks.length - 1 ? 'now' : formatClockTime(at, uses24HourClock)}
        </Text>
      ))}
      {earlierPoints.map(({ x, y }, index) => (
        <Circle key={index} cx={scaleX(x)} cy={scaleY(y)} r={2.25} fill={colors.textSecondary} />
      ))}
      {newestPoint && forecastPoint && (
        <G stroke={colors.text} strokeWidth={1.5}>
          <Line
            x1={scaleX(newestPoint.x)}
            y1={scaleY(newestPoint.y)}
            x2={scaleX(forecastPoint.x)}
            y2={scaleY(forecastPoint.y)}
            strokeDasharray="2 4"
            strokeLinecap="round"
          />
          <Circle
            cx={scaleX(forecastPoint.x)}
            cy={scaleY(forecastPoint.y)}
            r={4}
            fill={colors.background}
          />
        </G>
      )}
      {newestPoint && (
        <Circle
          cx={scaleX(newestPoint.x)}
          cy={scaleY(newestPoint.y)}
          r={5}
          fill={isNewestOld ? colors.oldReading : colors.text}
        />
      )}
    </Svg>
  );
}
