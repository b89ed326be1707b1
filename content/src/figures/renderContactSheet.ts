import { renderAsync } from '@resvg/resvg-js';

import { FIGURE_WIDTH, FONT_OPTIONS, getFigureHeight, renderFigure } from './renderFigure';
import type { Figure } from '../load/types';

const COLUMN_COUNT = 3;
const MARGIN = 12;
const CAPTION_HEIGHT = 22;

/** Renders figures in a grid, each captioned with the id of its question or page. */
export async function renderContactSheet(figures: Figure[]): Promise<Buffer> {
  const cellWidth = FIGURE_WIDTH + MARGIN;
  const cellHeight =
    Math.max(...figures.map(({ svg }) => getFigureHeight(svg))) + CAPTION_HEIGHT + MARGIN;
  const cells = await Promise.all(
    figures.map(async (figure, index) => {
      const left = MARGIN + (index % COLUMN_COUNT) * cellWidth;
      const top = CAPTION_HEIGHT + Math.floor(index / COLUMN_COUNT) * cellHeight;
      const size = `width="${FIGURE_WIDTH}" height="${getFigureHeight(figure.svg)}"`;
      const png = await renderFigure(figure);
      return `<g transform="translate(${left} ${top})">
        <text y="-5" font-size="11" fill="#443FBF">${figure.ownerId}</text>
        <rect ${size} fill="#F7F7FA"/>
        <image ${size} href="data:image/png;base64,${png.toString('base64')}"/>
      </g>`;
    }),
  );
  const width = MARGIN + COLUMN_COUNT * cellWidth;
  const height = Math.ceil(figures.length / COLUMN_COUNT) * cellHeight;
  const sheet = await renderAsync(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${cells.join('')}</svg>`,
    { background: 'white', fitTo: { mode: 'zoom', value: 1.25 }, font: FONT_OPTIONS },
  );
  return sheet.asPng();
}
