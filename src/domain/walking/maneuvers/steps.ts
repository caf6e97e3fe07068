import { measurePlanarDistanceM, type PlanarPoint } from '@/domain/geo/projection';
import type { StreetMap } from '@/domain/mapPack/types';

import type { WalkSection } from '../streets/pathSections';
import { isCorner } from './turns';

/** A part of a walk that stays on one street and has no corner. */
export interface WalkStep {
  /** Null off the streets. */
  streetIndex: number | null;
  streetName: string | null;
  points: PlanarPoint[];
  /** Distance from the start of the walk. */
  startM: number;
  distanceM: number;
}

export function splitIntoSteps(streetMap: StreetMap, sections: WalkSection[]): WalkStep[] {
  const { project } = streetMap.network.projection;
  const steps: WalkStep[] = [];
  let step: WalkStep | undefined;
  let position = project(sections[0].points[0]);

  for (const { streetIndex, points } of sections) {
    for (let index = 1; index < points.length; index++) {
      const next = project(points[index]);
      if (
        step?.streetIndex !== streetIndex ||
        isCorner(step.points[step.points.length - 2], position, next)
      ) {
        const streetName = streetIndex === null ? null : streetMap.getStreetLabel(streetIndex).name;
        const startM = step ? step.startM + step.distanceM : 0;
        step = { streetIndex, streetName, points: [position], startM, distanceM: 0 };
        steps.push(step);
      }
      step.points.push(next);
      step.distanceM += measurePlanarDistanceM(position, next);
      position = next;
    }
  }
  return steps;
}
