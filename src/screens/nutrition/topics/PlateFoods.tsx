import times from 'lodash/times';
import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { plateColors as colors } from '../../../constants/plateColors';

// Each food is drawn around the origin and placed by `transform`.
interface FoodProps {
  transform: string;
}

/** Successive rotations by this angle fill a disc evenly. */
const GOLDEN_ANGLE_DEGREES = 137.5;

function getSpiralTransform(index: number, spacing: number): string {
  return `rotate(${index * GOLDEN_ANGLE_DEGREES}) translate(${spacing * Math.sqrt(index + 0.5)} 0) rotate(${index * 53})`;
}

function Leaf({ transform }: FoodProps): ReactElement {
  return (
    <G transform={transform}>
      <Path
        d="M0 22C-21 12 -17 -14 0 -25C17 -14 21 12 0 22Z"
        fill={colors.leaf}
        stroke={colors.leafDark}
        strokeWidth={0.6}
      />
      <Path
        d="M0 27V-17M0 12L-9 3M0 12L9 3M0 1L-7 -8M0 1L7 -8"
        stroke={colors.stalk}
        strokeWidth={1.3}
        strokeLinecap="round"
      />
    </G>
  );
}

function Broccoli({ transform }: FoodProps): ReactElement {
  return (
    <G transform={transform}>
      <Path d="M-5 21Q-3 9 -11 0H11Q3 9 5 21Q0 23 -5 21Z" fill={colors.stalk} />
      <Path
        d="M-12 6A8 8 0 1 1 -11 -10A11.5 11.5 0 0 1 11 -10A8 8 0 1 1 12 6Q6 8 0 4Q-6 8 -12 6Z"
        fill={colors.leafDark}
      />
      <G transform="translate(0 -5) scale(1.5 0.95)">
        {times(16, index => (
          <Ellipse
            key={index}
            rx={1.1}
            ry={1.6}
            fill={colors.leaf}
            transform={getSpiralTransform(index, 2.3)}
          />
        ))}
      </G>
    </G>
  );
}

function Tomato({ transform }: FoodProps): ReactElement {
  return (
    <G transform={transform}>
      <Circle r={14} fill={colors.tomato} />
      {times(4, index => (
        <G key={index} transform={`rotate(${index * 90})`}>
          <Path d="M1.5 -1.5V-11A11 11 0 0 1 11 -1.5Z" fill={colors.tomatoFlesh} />
          <Path
            d="M4 -6.5L4.6 -7.6M6.5 -4L7.6 -4.6"
            stroke={colors.rice}
            strokeWidth={1.4}
            strokeLinecap="round"
          />
        </G>
      ))}
    </G>
  );
}

function CarrotSlices({ transform }: FoodProps): ReactElement {
  return (
    <G transform={transform}>
      {times(3, index => (
        <G key={index} transform={`translate(${index * 13 - 13} 0)`}>
          <Circle r={10} fill={colors.carrot} stroke={colors.carrotCore} strokeWidth={0.8} />
          <Circle r={4} fill={colors.carrotCore} />
        </G>
      ))}
    </G>
  );
}

function Berries({ transform }: FoodProps): ReactElement {
  return (
    <G transform={transform}>
      {times(6, index => (
        <G key={index} transform={getSpiralTransform(index, 6)}>
          <Circle r={5.2} fill={colors.berry} />
          <Circle cx={1.4} r={1.5} fill={colors.berryCrown} />
        </G>
      ))}
    </G>
  );
}

function Peas({ transform }: FoodProps): ReactElement {
  return (
    <G transform={transform}>
      {times(12, index => (
        <Circle
          key={index}
          r={3.2}
          fill={colors.pea}
          stroke={colors.leaf}
          strokeWidth={0.5}
          transform={getSpiralTransform(index, 3.7)}
        />
      ))}
    </G>
  );
}

function Bread({ transform }: FoodProps): ReactElement {
  return (
    <G transform={transform}>
      <Path
        d="M-16 18V-5C-25 -14 -13 -21 0 -21C13 -21 25 -14 16 -5V18Z"
        fill={colors.crumb}
        stroke={colors.crust}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      {times(14, index => (
        <Ellipse
          key={index}
          rx={1.5}
          ry={0.7}
          fill={colors.crust}
          transform={getSpiralTransform(index, 3.6)}
        />
      ))}
    </G>
  );
}

function Rice({ transform }: FoodProps): ReactElement {
  return (
    <G transform={transform}>
      <Circle r={21} fill={colors.riceShade} />
      {times(54, index => (
        <Ellipse
          key={index}
          rx={3.8}
          ry={1.6}
          fill={colors.rice}
          stroke={colors.riceShade}
          strokeWidth={0.6}
          transform={getSpiralTransform(index, 2.85)}
        />
      ))}
    </G>
  );
}

function Salmon({ transform }: FoodProps): ReactElement {
  return (
    <G transform={transform}>
      <Path d="M-29 -9Q0 -17 28 -12Q33 0 28 12Q0 16 -29 10Q-33 0 -29 -9Z" fill={colors.salmon} />
      {times(5, index => (
        <Path
          key={index}
          d={`M${index * 10 - 23} -9q9 9 0 18`}
          fill="none"
          stroke={colors.salmonFat}
          strokeWidth={1.6}
          strokeLinecap="round"
        />
      ))}
    </G>
  );
}

function Egg({ transform }: FoodProps): ReactElement {
  return (
    <G transform={transform}>
      <Ellipse rx={12} ry={16} fill={colors.china} stroke={colors.steel} strokeWidth={0.6} />
      <Circle cy={2} r={7.5} fill={colors.yolk} />
    </G>
  );
}

function Beans({ transform }: FoodProps): ReactElement {
  return (
    <G transform={transform}>
      {times(8, index => (
        <Path
          key={index}
          d="M-2.5 0Q0 -2 2.5 0"
          fill="none"
          stroke={colors.bean}
          strokeWidth={4.6}
          strokeLinecap="round"
          transform={getSpiralTransform(index, 5)}
        />
      ))}
    </G>
  );
}

/** The foods on a plate with its centre at the origin and a well of radius 96. */
export function PlateFoods(): ReactElement {
  return (
    <G>
      <Leaf transform="translate(-46 -54) rotate(-48)" />
      <Leaf transform="translate(-23 -63) rotate(-8)" />
      <Tomato transform="translate(-72 -21) rotate(20)" />
      <Tomato transform="translate(-74 7) rotate(50)" />
      <Broccoli transform="translate(-29 -15) rotate(-24)" />
      <Peas transform="translate(-45 13)" />
      <CarrotSlices transform="translate(-58 45) rotate(52)" />
      <Broccoli transform="translate(-23 32) rotate(18) scale(0.85)" />
      <Berries transform="translate(-24 71) rotate(20)" />
      <Bread transform="translate(30 -61) rotate(14)" />
      <Rice transform="translate(54 -29)" />
      <Salmon transform="translate(47 23) rotate(-4) scale(1.1)" />
      <Egg transform="translate(21 65) rotate(-14)" />
      <Beans transform="translate(51 57)" />
    </G>
  );
}
