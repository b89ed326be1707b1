import { type Block, parseMarkup } from '@konin-biyori/markup';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Text } from '@/components/ui';
import { getFontStyle, radius, space, type TextVariant, useTheme } from '@/theme';

import { Figure } from './Figure';
import { Formula } from './Formula';
import { InlineLine, MONOSPACE_FONT } from './InlineLine';
import { SidewaysScroll } from './SidewaysScroll';
import { Table } from './Table';

function BlockView({ block, variant }: { block: Block; variant: TextVariant }) {
  const { colors, fontScale } = useTheme();
  switch (block.type) {
    case 'paragraph':
      return (
        <Column gap="xs">
          {block.lines.map((inlines, index) => (
            <InlineLine key={index} inlines={inlines} variant={variant} />
          ))}
        </Column>
      );
    case 'heading':
      return (
        <View
          accessible
          role="heading"
          style={block.level === 1 && [styles.heading, { borderColor: colors.track }]}
        >
          <InlineLine inlines={block.inlines} variant={block.level === 1 ? 'section' : 'label'} />
        </View>
      );
    case 'list':
      return (
        <Column gap="xs">
          {block.items.map(({ marker, inlines }, index) => (
            <View key={index} style={styles.listItem}>
              <Text variant={variant} color="indigo" isBold style={styles.marker}>
                {marker}
              </Text>
              <Column isFlexible>
                <InlineLine inlines={inlines} variant={variant} />
              </Column>
            </View>
          ))}
        </Column>
      );
    case 'table':
      return <Table rows={block.rows} hasHeader={block.hasHeader} />;
    case 'formula':
      return (
        <SidewaysScroll isCentered>
          <Formula
            tex={block.text}
            fontSize={getFontStyle(variant, fontScale).fontSize}
            color={colors.text}
            isDisplay
          />
        </SidewaysScroll>
      );
    case 'code':
      return (
        <View style={[styles.box, { backgroundColor: colors.card, borderColor: colors.divider }]}>
          <SidewaysScroll>
            <Text variant="cell" style={styles.code}>
              {block.text}
            </Text>
          </SidewaysScroll>
        </View>
      );
    case 'image':
      return <Figure key={block.name} name={block.name} alt={block.alt} />;
    case 'box':
      return (
        <Column
          gap="sm"
          style={[styles.box, { backgroundColor: colors.accentTint, borderColor: colors.track }]}
        >
          {block.blocks.map((child, index) => (
            <BlockView
              key={index}
              block={child}
              variant={variant === 'stem' ? 'reading' : variant}
            />
          ))}
        </Column>
      );
  }
}

type MarkupProps = { source: string; variant?: TextVariant };

export const Markup = memo(function Markup({ source, variant = 'body' }: MarkupProps) {
  return (
    <Column gap={variant === 'body' ? 'sm' : 'md'}>
      {parseMarkup(source).map((block, index) => (
        <BlockView key={index} block={block} variant={variant} />
      ))}
    </Column>
  );
});

const styles = StyleSheet.create({
  heading: { marginTop: space.lg, paddingBottom: space.xs, borderBottomWidth: 2 },
  listItem: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs },
  marker: { flexShrink: 0 },
  box: { borderWidth: 1, borderRadius: radius.control, padding: space.md },
  code: { fontFamily: MONOSPACE_FONT, flexShrink: 0 },
});
