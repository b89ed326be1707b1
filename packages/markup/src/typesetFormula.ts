import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element.js';
import { liteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor.js';
import { HTMLDocument } from 'mathjax-full/js/handlers/html/HTMLDocument.js';
import { TeX } from 'mathjax-full/js/input/tex.js';
import 'mathjax-full/js/input/tex/ams/AmsConfiguration.js';
import { SVG } from 'mathjax-full/js/output/svg.js';

import { flattenSvg, getNumbers } from './flattenSvg';

export type TypesetFormula = {
  path: string;
  viewBox: string;
  widthEm: number;
  heightEm: number;
  /** The part of `heightEm` that lies below the baseline. */
  depthEm: number;
};

const UNITS_PER_EM = 1000;
/** Some glyphs, such as the lower bar of ≦, extend past the box that MathJax reports. */
const VERTICAL_PADDING = 90;
const HORIZONTAL_PADDING = 40;

const adaptor = liteAdaptor();
const mathDocument = new HTMLDocument(adaptor.parse(''), adaptor, {
  InputJax: new TeX({
    packages: ['base', 'ams'],
    formatError: (_: unknown, error: { message: string }) => {
      throw new Error(error.message);
    },
  }),
  OutputJax: new SVG({ fontCache: 'none' }),
});

/** Typesets TeX (base and ams) as one SVG path. Throws when `tex` is invalid. */
export function typesetFormula(tex: string, isDisplay: boolean): TypesetFormula {
  // After `\ ` MathJax spaces a minus sign as a subtraction; after `\;` it does not.
  const source = tex.replace(/\\./g, (command) => (command === '\\ ' ? '\\;' : command));
  const container = mathDocument.convert(source, { display: isDisplay }) as LiteElement;
  const root = adaptor.firstChild(container) as LiteElement;
  const [minX = 0, minY = 0, boxWidth = 0, boxHeight = 0] = getNumbers(root, 'viewBox');
  const top = minY - VERTICAL_PADDING;
  const width = boxWidth + 2 * HORIZONTAL_PADDING;
  const height = boxHeight + 2 * VERTICAL_PADDING;
  return {
    path: flattenSvg(root),
    viewBox: `${minX - HORIZONTAL_PADDING} ${top} ${width} ${height}`,
    widthEm: width / UNITS_PER_EM,
    heightEm: height / UNITS_PER_EM,
    depthEm: (top + height) / UNITS_PER_EM,
  };
}
