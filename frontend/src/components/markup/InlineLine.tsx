import { convertInlinesToText, type Inline } from '@konin-biyori/markup';
import { Platform, StyleSheet, Text, View } from 'react-native';

import {
  FONT_FAMILY,
  type FontStyle,
  getFontStyle,
  space,
  type TextVariant,
  useTheme,
} from '@/theme';

import { Formula } from './Formula';
import { bindUnit, groupUnbreakableInlines } from './lineBreaking';

export const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

const RUBY_SCALE = 0.52;
const LOWERED_SCALE = 0.62;
const VIEW_TYPES: Inline['type'][] = ['ruby', 'formula', 'blank'];

type LineStyle = FontStyle & { color: string };

// A passage has hundreds of fragments, so these are plain functions and not components with hooks.
function renderText({ type, text, isBold, isUnderlined }: Inline, font: LineStyle, key?: number) {
  return (
    <Text
      key={key}
      allowFontScaling={false}
      style={[
        font,
        isBold && styles.bold,
        isUnderlined && styles.underlined,
        type === 'code' && styles.code,
        type === 'lowered' && { fontSize: font.fontSize * LOWERED_SCALE },
      ]}
    >
      {text}
    </Text>
  );
}

function renderRuby(inline: Inline & { reading: string }, font: LineStyle, key: number) {
  const fontSize = font.fontSize * RUBY_SCALE;
  // The reading sits in the line's leading, and may overhang each neighbour by a quarter character.
  const paddingTop = Math.max(0, fontSize * 1.15 - (font.lineHeight - font.fontSize) / 2);
  const minWidth = (inline.reading.length - 0.5) * fontSize;
  return (
    <View key={key} style={[styles.ruby, { paddingTop, minWidth }]}>
      {renderText(inline, font)}
      <Text
        allowFontScaling={false}
        style={[
          font,
          styles.reading,
          { fontSize, lineHeight: fontSize * 1.2, left: -fontSize, right: -fontSize },
        ]}
      >
        {inline.reading}
      </Text>
    </View>
  );
}

function renderInline(inline: Inline, font: LineStyle, key: number) {
  const { fontSize, color } = font;
  if (inline.type === 'ruby') return renderRuby(inline, font, key);
  if (inline.type === 'formula') {
    return <Formula key={key} tex={inline.text} fontSize={fontSize} color={color} />;
  }
  if (inline.type !== 'blank') return renderText(inline, font, key);
  return (
    <View key={key} style={[styles.blank, { borderColor: color, minWidth: fontSize * 2.6 }]}>
      {renderText(
        { ...inline, text: inline.text || '　' },
        { ...font, lineHeight: fontSize * 1.3 },
      )}
    </View>
  );
}

type InlineLineProps = { inlines: Inline[]; variant: TextVariant; isCentered?: boolean };

/** One line of markup. A view inside `Text` does not grow its line, so such a line is a wrapping row. */
export function InlineLine({ inlines, variant, isCentered }: InlineLineProps) {
  const { colors, fontScale } = useTheme();
  const font = { ...getFontStyle(variant, fontScale), color: colors.text };

  if (!inlines.some(({ type }) => VIEW_TYPES.includes(type))) {
    return (
      <Text
        allowFontScaling={false}
        lineBreakStrategyIOS="standard"
        style={[font, isCentered && styles.centeredText]}
      >
        {inlines.map((inline, index) => renderText(bindUnit(inline), font, index))}
      </Text>
    );
  }

  return (
    <View
      accessible
      role="group"
      aria-label={convertInlinesToText(inlines)}
      style={[
        styles.group,
        styles.wrapping,
        { minHeight: font.lineHeight },
        isCentered && styles.centeredRow,
      ]}
    >
      {groupUnbreakableInlines(inlines.map(bindUnit)).map((group, groupIndex) =>
        group.length === 1 && group[0] ? (
          renderInline(group[0], font, groupIndex)
        ) : (
          <View key={groupIndex} style={styles.group}>
            {group.map((inline, index) => renderInline(inline, font, index))}
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bold: { fontFamily: FONT_FAMILY.bold },
  underlined: { textDecorationLine: 'underline' },
  code: { fontFamily: MONOSPACE_FONT },
  group: { flexDirection: 'row', alignItems: 'baseline', maxWidth: '100%' },
  wrapping: { flexWrap: 'wrap', alignContent: 'center' },
  centeredText: { textAlign: 'center' },
  centeredRow: { justifyContent: 'center' },
  ruby: { alignItems: 'center' },
  reading: { position: 'absolute', top: 0, textAlign: 'center' },
  blank: {
    alignItems: 'center',
    marginHorizontal: space.xs,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderRadius: space.xs,
  },
});
