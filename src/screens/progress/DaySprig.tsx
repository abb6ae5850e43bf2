import { AREAS, type Area } from '@sorrel/domain';
import type { ReactElement } from 'react';

import { Sprig } from '../../components/Sprig';
import type { ColorName } from '../../constants/theme';

interface DaySprigProps {
  doneAreas: readonly Area[];
  size: number;
  color?: ColorName;
  outlineColor?: ColorName;
}

/** A sprig with one filled leaf per done area, in the same positions as on Today. */
export function DaySprig({
  doneAreas,
  size,
  color = 'leaf',
  outlineColor = 'outline',
}: DaySprigProps): ReactElement {
  return (
    <Sprig
      size={size}
      leafColors={AREAS.map(area => (doneAreas.includes(area) ? color : null))}
      stemColor={doneAreas.length > 0 ? color : outlineColor}
      outlineColor={outlineColor}
    />
  );
}
