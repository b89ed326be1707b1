import { convertTexToText } from '@konin-biyori/markup';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui';

import { getFormula } from './formulaCache';

/** The TeX fonts have a smaller x-height than the text font. */
const FORMULA_SCALE = 1.1;
/** Thickens the TeX fonts' thin strokes to the text font's weight, in thousandths of an em. */
const STROKE_WIDTH = 10;

type FormulaProps = { tex: string; fontSize: number; color: string; isDisplay?: boolean };

/** A typeset formula whose baseline aligns with the text beside it. Invalid TeX shows its source. */
export function Formula({ tex, fontSize, color, isDisplay = false }: FormulaProps) {
  const formula = getFormula(tex, isDisplay);
  if (!formula) return <Text>{tex}</Text>;

  const em = fontSize * FORMULA_SCALE;
  const height = formula.heightEm * em;
  // A view's baseline is its bottom edge, so the drawing hangs below the view by the formula's depth.
  const depth = formula.depthEm * em;
  return (
    <View
      role="img"
      accessible={isDisplay}
      aria-label={convertTexToText(tex)}
      style={[
        { width: formula.widthEm * em, height: height - depth, marginBottom: depth },
        !isDisplay && styles.inline,
      ]}
    >
      <View style={[styles.drawing, { height }]}>
        <Svg viewBox={formula.viewBox} width="100%" height="100%">
          <Path d={formula.path} fill={color} stroke={color} strokeWidth={STROKE_WIDTH} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { maxWidth: '100%', flexShrink: 1 },
  drawing: { position: 'absolute', top: 0, left: 0, right: 0 },
});
