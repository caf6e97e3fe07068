import { measurePlanarDistanceM, type PlanarPoint } from '@/domain/geo/projection';
import type { StreetMap } from '@/domain/mapPack/types';

import type { WalkSection } from '../streets/pathSections';

/** The part of a walk on one street, or between a point and its street. */
export interface WalkStep {
  streetIndex: number | null;
  streetName: string | null;
  points: PlanarPoint[];
  distanceM: number;
}

/** Joins the consecutive sections that lie on one street. */
export function groupSections(streetMap: StreetMap, sections: WalkSection[]): WalkStep[] {
  const { project } = streetMap.network.projection;
  const steps: WalkStep[] = [];
  for (const { streetIndex, points } of sections) {
    let step = steps[steps.length - 1];
    if (steps.length === 0 || step.streetIndex !== streetIndex) {
      const streetName = streetIndex === null ? null : streetMap.getStreetLabel(streetIndex).name;
      step = { streetIndex, streetName, points: [project(points[0])], distanceM: 0 };
      steps.push(step);
    }
    for (let index = 1; index < points.length; index++) {
      const point = project(points[index]);
      step.distanceM += measurePlanarDistanceM(step.points[step.points.length - 1], point);
      step.points.push(point);
    }
  }
  return steps;
}
