import type { TextVariant } from '@/theme';

import { Heading, Text } from './ui';

type NumberHeadlineProps = { text: string; variant: TextVariant; numberVariant?: TextVariant };

/** A headline whose number is in the accent colour. */
export function NumberHeadline({ text, variant, numberVariant = variant }: NumberHeadlineProps) {
  const [before, number, after] = text.split(/(\d+)/);
  return (
    <Heading variant={numberVariant} color="indigo">
      <Text variant={variant}>{before}</Text>
      {number}
      <Text variant={variant}>{after}</Text>
    </Heading>
  );
}
