import { LiteElement } from 'mathjax-full/js/adaptors/lite/Element.js';

/** Maps one coordinate from an element's space to the root's. */
type AxisMapping = (coordinate: number) => number;
type Mapping = { mapX: AxisMapping; mapY: AxisMapping };

const RULE_THICKNESS = 60;
const NUMBER_PATTERN = /-?[\d.]+/g;

function parseNumbers(text: string): number[] {
  return (text.match(NUMBER_PATTERN) ?? []).map(Number);
}

function getAttribute(element: LiteElement, name: string): string {
  return String(element.attributes[name] ?? '');
}

export function getNumbers(element: LiteElement, ...names: string[]): number[] {
  return names.flatMap((name) => parseNumbers(getAttribute(element, name) || '0'));
}

function applyTransform(parent: Mapping, transform: string): Mapping {
  let mapping = parent;
  for (const [, name, parameters = ''] of transform.matchAll(/(translate|scale)\(([^)]*)\)/g)) {
    const { mapX, mapY } = mapping;
    const [first = 0, second] = parseNumbers(parameters);
    mapping =
      name === 'translate'
        ? { mapX: (x) => mapX(x + first), mapY: (y) => mapY(y + (second ?? 0)) }
        : { mapX: (x) => mapX(x * first), mapY: (y) => mapY(y * (second ?? first)) };
  }
  return mapping;
}

/** MathJax nests an `svg` only to clip a stretched straight segment, so clamping equals clipping. */
function applyViewport({ mapX, mapY }: Mapping, element: LiteElement): Mapping {
  const [left = 0, top = 0] = getNumbers(element, 'x', 'y');
  const [minX = 0, minY = 0, width = 0, height = 0] = getNumbers(element, 'viewBox');
  return {
    mapX: (x) => mapX(left + Math.min(Math.max(x - minX, 0), width)),
    mapY: (y) => mapY(top + Math.min(Math.max(y - minY, 0), height)),
  };
}

/** MathJax's glyphs use absolute commands only. */
function mapPath(path: string, { mapX, mapY }: Mapping): string {
  return path.replace(/([A-Z])([^A-Z]*)/g, (_, command: string, parameters: string) => {
    const coordinates = parseNumbers(parameters).map((value, index) => {
      const isY = command === 'V' || (command !== 'H' && index % 2 === 1);
      return Math.round(isY ? mapY(value) : mapX(value));
    });
    return command + coordinates.join(' ');
  });
}

function createRectanglePath(left: number, top: number, right: number, bottom: number): string {
  return `M${left} ${top}V${bottom}H${right}V${top}Z`;
}

function createRulePath(left: number, top: number, right: number, bottom: number): string {
  const margin = RULE_THICKNESS / 2;
  return createRectanglePath(left - margin, top - margin, right + margin, bottom + margin);
}

function getOwnPath(element: LiteElement): string {
  if (element.kind === 'path') return getAttribute(element, 'd');
  if (element.kind === 'text') throw new Error('a character has no glyph in the TeX fonts');
  if (element.kind === 'line') {
    const [left = 0, top = 0, right = 0, bottom = 0] = getNumbers(element, 'x1', 'y1', 'x2', 'y2');
    return createRulePath(left, top, right, bottom);
  }
  if (element.kind !== 'rect') return '';

  const [left = 0, top = 0, width = 0, height = 0] = getNumbers(
    element,
    'x',
    'y',
    'width',
    'height',
  );
  const right = left + width;
  const bottom = top + height;
  if (getAttribute(element, 'fill') !== 'none') {
    return createRectanglePath(left, top, right, bottom);
  }
  return [
    createRulePath(left, top, right, top),
    createRulePath(left, bottom, right, bottom),
    createRulePath(left, top, left, bottom),
    createRulePath(right, top, right, bottom),
  ].join('');
}

function flattenChildren(parent: LiteElement, parentMapping: Mapping): string {
  return parent.children
    .filter((child) => child instanceof LiteElement)
    .map((element) => {
      const mapping =
        element.kind === 'svg'
          ? applyViewport(parentMapping, element)
          : applyTransform(parentMapping, getAttribute(element, 'transform'));
      return mapPath(getOwnPath(element), mapping) + flattenChildren(element, mapping);
    })
    .join('');
}

/** Merges MathJax's SVG tree into one path, so that a formula costs one native view. */
export function flattenSvg(root: LiteElement): string {
  return flattenChildren(root, { mapX: (x) => x, mapY: (y) => y });
}
