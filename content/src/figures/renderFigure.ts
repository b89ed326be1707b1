import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { renderAsync } from '@resvg/resvg-js';
import { encode } from 'fast-png';

import type { Figure } from '../load/types';
import { CACHE_DIRECTORY, FONT_FILE } from '../paths';

export const FIGURE_WIDTH = 350;
export const FONT_OPTIONS = { fontFiles: [FONT_FILE], loadSystemFonts: false };

const PIXEL_RATIO = 3;
const ALPHA_PALETTE = Array.from({ length: 256 }, (_, alpha) => [0, 0, 0, alpha]);

/** Returns 0 when the viewBox is not `0 0 350 <height>`. */
export function getFigureHeight(svg: string): number {
  return Number(new RegExp(`viewBox=["']0 0 ${FIGURE_WIDTH} ([\\d.]+)["']`).exec(svg)?.[1] ?? 0);
}

/** A figure is black, so one alpha byte per pixel holds it at about half the size of RGBA. */
async function renderAlphaPng(svg: string): Promise<Uint8Array> {
  const fitTo = { mode: 'width', value: FIGURE_WIDTH * PIXEL_RATIO } as const;
  const { width, height, pixels } = await renderAsync(svg, { fitTo, font: FONT_OPTIONS });
  const data = new Uint8Array(width * height);
  for (let index = 0; index < data.length; index += 1) data[index] = pixels[index * 4 + 3] ?? 0;
  return encode(
    { width, height, data, channels: 1, palette: ALPHA_PALETTE },
    { zlib: { level: 6 } },
  );
}

/** Returns the figure's PNG, from the disk cache when it was rendered before. */
export async function renderFigure({ imageName, svg }: Figure): Promise<Buffer> {
  const cacheFile = path.join(CACHE_DIRECTORY, 'figures', imageName);
  if (!existsSync(cacheFile)) {
    const temporaryFile = `${cacheFile}.${randomUUID()}`;
    await mkdir(path.dirname(cacheFile), { recursive: true });
    await writeFile(temporaryFile, await renderAlphaPng(svg));
    await rename(temporaryFile, cacheFile);
  }
  return readFile(cacheFile);
}
