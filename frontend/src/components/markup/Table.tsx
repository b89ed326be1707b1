import type { Inline } from '@konin-biyori/markup';
import { sum, sumBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { getFontStyle, radius, space, useTheme } from '@/theme';

import { getFormula } from './formulaCache';
import { InlineLine } from './InlineLine';
import { groupUnbreakableInlines } from './lineBreaking';
import { SidewaysScroll } from './SidewaysScroll';

const CELL_PADDING = space.xs;
/** A column of longer text wraps at this width before the table starts to scroll. */
const MIN_WRAPPED_WIDTH_EM = 4;
const HALF_WIDTH_EM = 0.64;

function estimateWidthEm(inlines: Inline[]): number {
  return sumBy(inlines, ({ type, text }) => {
    if (type === 'formula') return (getFormula(text, false)?.widthEm ?? text.length) * 1.1;
    if (type === 'blank') return 3.3;
    return sumBy(Array.from(text), (character) => (character < '\u0250' ? HALF_WIDTH_EM : 1));
  });
}

function measureColumn(cells: Inline[][], fontSize: number) {
  const fullWidthEm = Math.max(1, ...cells.map(estimateWidthEm));
  const unbreakableWidthEm = Math.max(
    ...cells.flatMap(groupUnbreakableInlines).map(estimateWidthEm),
  );
  const minWidthEm = Math.max(unbreakableWidthEm, Math.min(fullWidthEm, MIN_WRAPPED_WIDTH_EM));
  // Spare width goes mostly to the columns whose text would wrap.
  return {
    width: Math.ceil(minWidthEm * fontSize) + 2 * CELL_PADDING + 2,
    flexGrow: 1 + 4 * (fullWidthEm - minWidthEm),
  };
}

export function Table({ rows, hasHeader }: { rows: Inline[][][]; hasHeader: boolean }) {
  const { colors, fontScale } = useTheme();
  const { fontSize } = getFontStyle('cell', fontScale);
  const columns = (rows[0] ?? []).map((_, index) =>
    measureColumn(
      rows.map((row) => row[index] ?? []),
      fontSize,
    ),
  );
  const borderColor = colors.track;

  return (
    <SidewaysScroll>
      <View
        style={[
          styles.table,
          {
            borderColor,
            backgroundColor: colors.background,
            width: sum(columns.map(({ width }) => width)) + 2,
          },
        ]}
      >
        {rows.map((row, rowIndex) => (
          <View
            key={rowIndex}
            style={[
              styles.row,
              { borderColor },
              rowIndex > 0 ? styles.laterRow : hasHeader && { backgroundColor: colors.accentTint },
            ]}
          >
            {columns.map((column, columnIndex) => (
              <View
                key={columnIndex}
                style={[styles.cell, column, { borderColor }, columnIndex > 0 && styles.laterCell]}
              >
                <InlineLine inlines={row[columnIndex] ?? []} variant="cell" isCentered />
              </View>
            ))}
          </View>
        ))}
      </View>
    </SidewaysScroll>
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 1, borderWidth: 1, borderRadius: radius.tile, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  laterRow: { borderTopWidth: 1 },
  cell: { justifyContent: 'center', paddingHorizontal: CELL_PADDING, paddingVertical: space.sm },
  laterCell: { borderLeftWidth: 1 },
});
