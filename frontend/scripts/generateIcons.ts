import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { DRAWINGS, type Shape } from '../src/components/illustrations/drawings';
import { darkColors, lightColors } from '../src/theme/colors';

type Paints = Record<Shape[0], [fill: string, stroke: string]>;

const { brand, onBrand, brandText, sun } = lightColors;
const BRAND_PAINTS: Paints = {
  sun: [sun, sun],
  paper: [onBrand, brandText],
  ink: ['none', brandText],
  accent: ['none', sun],
};
// In a mask, white is opaque and black is transparent.
const MASK_PAINTS: Paints = {
  sun: ['white', 'white'],
  paper: ['white', 'black'],
  ink: ['none', 'black'],
  accent: ['none', 'white'],
};

function getThemePaints({ accent, background, text }: typeof lightColors): Paints {
  return {
    sun: [sun, accent],
    paper: [background, text],
    ink: ['none', text],
    accent: ['none', accent],
  };
}

function drawMark(paints: Paints): string {
  const paths = DRAWINGS.sunrise.map(
    ([role, path]) => `<path d="${path}" fill="${paints[role][0]}" stroke="${paints[role][1]}"/>`,
  );
  return `<g transform="translate(-80 -63)" stroke-width="3.6" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</g>`;
}

function drawBackground(attributes: string): string {
  return `<rect x="-200" y="-200" width="400" height="400" ${attributes}/>`;
}

/** `boxSize` is the side of the image in the mark's units: a larger box leaves a wider margin. */
function writeImage(name: string, body: string, boxSize: number, pixelSize = 1024): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-boxSize / 2} ${-boxSize / 2} ${boxSize} ${boxSize}">${body}</svg>`;
  const png = new Resvg(svg, { fitTo: { mode: 'width', value: pixelSize } }).render().asPng();
  writeFileSync(`assets/images/${name}.png`, png);
}

const silhouette = `<mask id="mark">${drawMark(MASK_PAINTS)}</mask>${drawBackground('fill="white" mask="url(#mark)"')}`;

writeImage('icon', drawBackground(`fill="${brand}"`) + drawMark(BRAND_PAINTS), 172);
writeImage('adaptive-icon', drawMark(BRAND_PAINTS), 256);
writeImage('monochrome-icon', silhouette, 256);
writeImage('notification-icon', silhouette, 132, 96);
writeImage('splash-light', drawMark(getThemePaints(lightColors)), 170);
writeImage('splash-dark', drawMark(getThemePaints(darkColors)), 170);
