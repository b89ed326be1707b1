import { type Inline, listInlineRuns, listLeafBlocks } from '@konin-biyori/markup';
import { typesetFormula } from '@konin-biyori/markup/formula';
import { type Font, openSync } from 'fontkit';

import { FONT_FILE } from '../paths';

/** Characters that the bundled font lacks and the system font draws instead. */
const FONT_EXCEPTIONS = new Set('鄧蔣圳蹠辮逍褶⇌⎿');
/** An inline formula cannot wrap; this is the width of a stem on a 320 pt screen. */
const MAX_INLINE_FORMULA_EM = 15;

const font = openSync(FONT_FILE) as Font;

export function listMissingGlyphs(text: string): string[] {
  return [...new Set(text)].filter(
    (character) =>
      /\S/.test(character) && !font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
  );
}

export function checkGlyphs(text: string): string[] {
  return listMissingGlyphs(text)
    .filter((character) => !FONT_EXCEPTIONS.has(character))
    .map((character) => `character "${character}" is not in the bundled font`);
}

function checkFormula(tex: string, isDisplay: boolean): string[] {
  try {
    const { widthEm } = typesetFormula(tex, isDisplay);
    if (isDisplay || widthEm <= MAX_INLINE_FORMULA_EM) return [];
    return [
      `inline formula "${tex}" must be at most ${MAX_INLINE_FORMULA_EM} em wide, measured ${widthEm.toFixed(1)}`,
    ];
  } catch (error) {
    return [`formula "${tex}" is invalid: ${(error as Error).message}`];
  }
}

function checkInline(inline: Inline, source: string): string[] {
  if (inline.type === 'code') return [];
  if (inline.type === 'formula') return checkFormula(inline.text, false);
  if (inline.type === 'ruby') return checkGlyphs(inline.text + inline.reading);

  const isEscaped = inline.text.length === 1 && source.includes(`\\${inline.text}`);
  const delimiter = isEscaped ? undefined : /\*\*|__|\[\[|[$`~]|\\[a-z]+/.exec(inline.text)?.[0];
  const delimiterMessages = delimiter ? [`"${delimiter}" is unpaired or must be escaped`] : [];
  return [...delimiterMessages, ...checkGlyphs(inline.text)];
}

/** Returns a message for each fault in the markup, its TeX and its characters. */
export function checkMarkup(source: string): string[] {
  return listLeafBlocks(source).flatMap((block) => {
    if (block.type === 'formula') return checkFormula(block.text, true);
    if (block.type === 'image' && block.alt === '') return [`image "${block.name}" needs alt text`];
    if (block.type === 'table' && new Set(block.rows.map((row) => row.length)).size > 1) {
      return [
        `table rows must have equal cell counts, received ${block.rows.map((row) => row.length).join(', ')}`,
      ];
    }
    return listInlineRuns(block)
      .flat()
      .flatMap((inline) => checkInline(inline, source));
  });
}
