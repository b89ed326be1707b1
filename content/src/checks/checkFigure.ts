import { listMissingGlyphs } from './checkMarkup';
import { FIGURE_WIDTH, getFigureHeight } from '../figures/renderFigure';

const COLOR_PATTERN = /\b(?:fill|stroke|stop-color)\s*[=:]\s*["']?([^"';\s>}]+)/g;
const ALLOWED_COLOR_PATTERN = /^(#000|#000000|black|none|currentColor|url\(#.*)$/;

/** The app tints every pixel with the text colour, so a figure uses black and opacity only. */
export function checkFigure(svg: string): string[] {
  const messages: string[] = [];
  if (getFigureHeight(svg) === 0) messages.push(`viewBox must be "0 0 ${FIGURE_WIDTH} <height>"`);

  const visibleSource = svg.replace(/<mask.*?<\/mask>|<!--.*?-->/gs, '');
  const colors = new Set([...visibleSource.matchAll(COLOR_PATTERN)].map(([, color = '']) => color));
  for (const color of colors) {
    if (!ALLOWED_COLOR_PATTERN.test(color)) {
      messages.push(`colour must be black, received "${color}"`);
    }
  }
  for (const character of listMissingGlyphs(visibleSource)) {
    messages.push(`character "${character}" is not in the bundled font`);
  }
  return messages;
}
