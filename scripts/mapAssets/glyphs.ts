import type TinySDF from '@mapbox/tiny-sdf';
import Pbf from 'pbf';

import { GLYPH_RANGE } from '@/services/map/assetTypes';

import { createSdfRenderer, SDF_BUFFER } from './sdf';

/** Fixed by the glyph format. */
const FONT_SIZE = 24;

/** The format measures `top` from this height above the baseline; it centres Inter's capitals. */
const ASCENDER = 26;

/** Odd, so that the centre of each output pixel is the centre of a rendered pixel. */
const OVERSAMPLING = 5;

interface Glyph {
  codePoint: number;
  bitmap: Uint8Array;
  width: number;
  height: number;
  left: number;
  top: number;
  advance: number;
}

function renderGlyph(renderer: TinySDF, codePoint: number): Glyph {
  const source = renderer.draw(String.fromCodePoint(codePoint));
  const left = Math.floor(source.glyphLeft / OVERSAMPLING);
  const top = Math.ceil(source.glyphTop / OVERSAMPLING);
  const width = Math.ceil((source.glyphLeft + source.glyphWidth) / OVERSAMPLING) - left;
  const height = top - Math.floor((source.glyphTop - source.glyphHeight) / OVERSAMPLING);

  const firstColumn = left * OVERSAMPLING - source.glyphLeft + (OVERSAMPLING - 1) / 2;
  const firstRow = source.glyphTop - top * OVERSAMPLING + (OVERSAMPLING - 1) / 2;
  const rowLength = width + 2 * SDF_BUFFER;
  const bitmap = new Uint8Array(rowLength * (height + 2 * SDF_BUFFER)).map((_, index) => {
    const column = firstColumn + (index % rowLength) * OVERSAMPLING;
    const row = firstRow + Math.floor(index / rowLength) * OVERSAMPLING;
    const isInside = column >= 0 && column < source.width && row >= 0 && row < source.height;
    return isInside ? source.data[row * source.width + column] : 0;
  });

  const advance = Math.round(source.glyphAdvance / OVERSAMPLING);
  return { codePoint, bitmap, width, height, left, top: top - ASCENDER, advance };
}

/** The field numbers are those of Mapbox's glyphs.proto. */
function writeGlyph(glyph: Glyph, pbf: Pbf): void {
  pbf.writeVarintField(1, glyph.codePoint);
  if (glyph.width > 0 && glyph.height > 0) pbf.writeBytesField(2, glyph.bitmap);
  pbf.writeVarintField(3, glyph.width);
  pbf.writeVarintField(4, glyph.height);
  pbf.writeSVarintField(5, glyph.left);
  pbf.writeSVarintField(6, glyph.top);
  pbf.writeVarintField(7, glyph.advance);
}

/** Returns a glyph file with the printable Latin-1 characters of the font at `fontPath`. */
export function renderGlyphFile(fontName: string, fontPath: string): Buffer {
  const renderer = createSdfRenderer(fontName, fontPath, FONT_SIZE, OVERSAMPLING);
  const glyphs = Array.from({ length: 256 }, (_, codePoint) => codePoint)
    .filter((codePoint) => !/\p{C}/u.test(String.fromCodePoint(codePoint)))
    .map((codePoint) => renderGlyph(renderer, codePoint));

  function writeFontStack(_: null, pbf: Pbf): void {
    pbf.writeStringField(1, fontName);
    pbf.writeStringField(2, GLYPH_RANGE);
    for (const glyph of glyphs) pbf.writeMessage(3, writeGlyph, glyph);
  }

  const file = new Pbf();
  file.writeMessage(1, writeFontStack, null);
  return Buffer.from(file.finish());
}
