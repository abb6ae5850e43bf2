import type { DayLog, Trend, TrendPoint } from '@sorrel/domain';
import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';

import { useColors } from '../../../hooks/useTheme';
import type { ScaleLevel } from '../progressText';

export const LEVEL_HEIGHT = 28;
export const MARKER_ROW_HEIGHT = 10;
/** Keeps the first and last marker inside the view box. */
const HORIZONTAL_INSET = 5;

interface TrendPlotProps {
  trend: Trend;
  days: DayLog[];
  /** Highest first. */
  levels: ScaleLevel[];
  width: number;
}

export function TrendPlot({ trend, days, levels, width }: TrendPlotProps): ReactElement {
  const colors = useColors();
  const points: TrendPoint[] = trend.points;
  const height = MARKER_ROW_HEIGHT + levels.length * LEVEL_HEIGHT;
  const dayWidth = Math.max(width - 2 * HORIZONTAL_INSET, 0) / days.length;
  const dotRadius = clamp(dayWidth * 0.4, 1.8, 4.5);
  const lineColor = trend.scale === 'rating' ? colors.primary : colors.teal;

  const getX = (dayIndex: number): number => HORIZONTAL_INSET + (dayIndex + 0.5) * dayWidth;
  const getY = (level: number): number =>
    MARKER_ROW_HEIGHT + (levels.findIndex(entry => entry.level === level) + 0.5) * LEVEL_HEIGHT;

  // The line breaks at a day without an answer, so it never suggests a value that was not entered.
  const linePath = points
    .map(({ dayIndex, level }, index) => {
      const command = points[index - 1]?.dayIndex === dayIndex - 1 ? 'L' : 'M';
      return `${command}${getX(dayIndex)} ${getY(level)}`;
    })
    .join('');

  return (
    <Svg aria-hidden width={width} height={height}>
      {levels.map(({ level }) => (
        <Line key={level} x1={0} x2={width} y1={getY(level)} y2={getY(level)} stroke={colors.border} />
      ))}
      {days.map(
        ({ date, treatments }, dayIndex) =>
          treatments.length > 0 && (
            <G key={date} transform={`translate(${getX(dayIndex)} 6)`}>
              <Rect
                x={-dayWidth / 2}
                width={dayWidth}
                height={height - 12}
                fill={colors.highlight}
                opacity={0.25}
              />
              <Path d="M0 -5L5 0L0 5L-5 0Z" fill={colors.highlight} stroke={colors.caution} />
            </G>
          ),
      )}
      <Path
        d={linePath}
        fill="none"
        stroke={lineColor}
        strokeOpacity={0.55}
        strokeWidth={dotRadius * 0.7}
        strokeLinejoin="round"
      />
      {points.map(({ date, dayIndex, level }) => (
        <Circle key={date} cx={getX(dayIndex)} cy={getY(level)} r={dotRadius} fill={lineColor} />
      ))}
    </Svg>
  );
}
