import type { ReactNode } from 'react';
import { interpolateColor } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { formatPolarPoint } from './geometry';

/** Each sector extends under the next one, which hides the antialiased seam between them. */
const SECTOR_OVERLAP = 1.8;

/** Ascending angles from 0. The last angle is the period of the pattern and must divide 360. */
export type ConicStops = readonly (readonly [degrees: number, color: string])[];

interface ConicDiscProps {
  radius: number;
  stops: ConicStops;
  /** The number of color steps in one period. */
  stepCount: number;
}

/** A disc with an opaque conic gradient. SVG has none, so it is built from narrow sectors. */
export function ConicDisc({ radius, stops, stepCount }: ConicDiscProps): ReactNode {
  const stopAngles = stops.map(([degrees]) => degrees);
  const stopColors = stops.map(([, color]) => color);
  const periodDegrees = Math.max(...stopAngles);
  const stepDegrees = periodDegrees / stepCount;

  function buildSectorsPath(firstDegrees: number): string {
    let path = '';
    for (let degrees = firstDegrees; degrees < 360; degrees += periodDegrees) {
      const endPoint = formatPolarPoint(radius, degrees + stepDegrees * SECTOR_OVERLAP);
      path += `M0 0L${formatPolarPoint(radius, degrees)}A${radius} ${radius} 0 0 1 ${endPoint}Z`;
    }
    return path;
  }

  return Array.from({ length: stepCount }, (_, index) => (
    <Path
      key={index}
      d={buildSectorsPath(index * stepDegrees)}
      fill={interpolateColor(index * stepDegrees, stopAngles, stopColors)}
    />
  ));
}
