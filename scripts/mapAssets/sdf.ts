import TinySDF from '@mapbox/tiny-sdf';
import { Canvas, GlobalFonts } from '@napi-rs/canvas';

/** The signed distance field encoding that Mapbox's shaders assume, in pixels at scale 1. */
export const SDF_BUFFER = 3;
export const SDF_RADIUS = 8;
export const SDF_CUTOFF = 0.25;

// TinySDF draws on an OffscreenCanvas, which Node lacks.
Object.assign(globalThis, { OffscreenCanvas: Canvas });

/** Returns a renderer of the font's characters at `scale` times `fontSize`. */
export function createSdfRenderer(
  fontFamily: string,
  fontPath: string,
  fontSize: number,
  scale: number,
): TinySDF {
  if (!GlobalFonts.registerFromPath(fontPath, fontFamily)) {
    throw new Error(`Cannot load the font at ${fontPath}.`);
  }
  return new TinySDF({
    fontFamily,
    fontSize: fontSize * scale,
    buffer: SDF_BUFFER * scale,
    radius: SDF_RADIUS * scale,
    cutoff: SDF_CUTOFF,
  });
}
