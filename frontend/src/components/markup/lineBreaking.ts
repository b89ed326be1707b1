import type { Inline } from '@konin-biyori/markup';

const OPENING = '「『（(［〈《【“‘';
const CLOSING =
  '、。，．,.・：:；;？?！!」』）)］〉》】”’ー〜…々％%℃°ゃゅょっャュョッァィゥェォ 　';

/** A Latin word, or a few Japanese characters, with the punctuation that must stay beside it. */
const FRAGMENT_PATTERN = new RegExp(
  `[${OPENING}]*(?: ?[!-~\u00a0°-ω⁰-₎’]{1,24}|[一-龯]{1,2}|[ぁ-ヶ]{1,2}|[^])[${CLOSING}]{0,4}`,
  'gu',
);

function splitInline(inline: Inline): Inline[] {
  if (inline.type !== 'text') return [inline];
  return (inline.text.match(FRAGMENT_PATTERN) ?? []).map((text) => ({ ...inline, text }));
}

function canBreakBetween(previous: Inline, next: Inline): boolean {
  const endsWithOpening = previous.type === 'text' && OPENING.includes(previous.text.slice(-1));
  const startsWithClosing = next.type === 'text' && CLOSING.includes(next.text.charAt(0));
  return !endsWithOpening && !startsWithClosing && next.type !== 'lowered';
}

/** Splits a line into the groups between which it may wrap. */
export function groupUnbreakableInlines(inlines: Inline[]): Inline[][] {
  const groups: Inline[][] = [];
  for (const fragment of inlines.flatMap(splitInline)) {
    const group = groups.at(-1);
    const previous = group?.at(-1);
    if (group && previous && !canBreakBetween(previous, fragment)) group.push(fragment);
    else groups.push([fragment]);
  }
  return groups;
}

/** Joins a number to the unit after it with a no-break space. */
export function bindUnit(inline: Inline): Inline {
  if (inline.type !== 'text') return inline;
  return { ...inline, text: inline.text.replace(/(\d) (?=[A-Za-zΩμ℃%])/g, '$1\u00a0') };
}
