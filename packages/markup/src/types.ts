export type InlineContent =
  | { type: 'text'; text: string }
  | { type: 'ruby'; text: string; reading: string }
  | { type: 'blank'; text: string }
  | { type: 'lowered'; text: string }
  | { type: 'code'; text: string }
  | { type: 'formula'; text: string };

export type Inline = InlineContent & { isBold: boolean; isUnderlined: boolean };

export type ListItem = { marker: string; inlines: Inline[] };

export type LeafBlock =
  | { type: 'paragraph'; lines: Inline[][] }
  | { type: 'heading'; level: number; inlines: Inline[] }
  | { type: 'list'; items: ListItem[] }
  | { type: 'table'; hasHeader: boolean; rows: Inline[][][] }
  | { type: 'formula'; text: string }
  | { type: 'code'; text: string }
  | { type: 'image'; alt: string; name: string };

export type Block = LeafBlock | { type: 'box'; blocks: LeafBlock[] };
