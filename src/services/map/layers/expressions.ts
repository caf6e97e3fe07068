import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

export type ZoomStop = [zoom: number, value: number];

export const ROUND_LINE_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' } as const;

export function interpolateByZoom(...stops: ZoomStop[]): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.4], ['zoom'], ...stops.flat()];
}

export function matchProperty(name: string, value: string | boolean): ExpressionSpecification {
  return ['==', ['get', name], value];
}

/** Selects a value by the feature's `isFaded` property. */
export function selectByFade(fadedValue: number, normalValue: number): ExpressionSpecification {
  return ['case', matchProperty('isFaded', true), fadedValue, normalValue];
}
