import type { TextbookPage } from '@konin-biyori/api-contract';

import { checkGlyphs, checkMarkup } from './checkMarkup';

const REQUIRED_PARTS = ['ポイント', '例題', 'よくあるまちがい'];

export function checkTextbookPage({ chapter, title, body }: TextbookPage): string[] {
  const missingParts = REQUIRED_PARTS.filter((part) => !body.includes(part));
  return [
    ...checkGlyphs(chapter + title),
    ...checkMarkup(body),
    ...missingParts.map((part) => `body must have the part "${part}"`),
  ];
}
