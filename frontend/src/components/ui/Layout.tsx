import { StyleSheet, View, type ViewProps } from 'react-native';

import { type ColorName, radius, space, type SpaceName, useTheme } from '@/theme';

type ColumnProps = ViewProps & { gap?: SpaceName; isFlexible?: boolean; isCentered?: boolean };

export function Column({ gap, isFlexible, isCentered, style, ...props }: ColumnProps) {
  return (
    <View
      style={[
        gap && { gap: space[gap] },
        isFlexible && styles.flexible,
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

type RowProps = ColumnProps & {
  /** Pushes the children apart, and wraps them when large text leaves no room. */
  isSpread?: boolean;
  isWrapping?: boolean;
};

export function Row({ gap = 'sm', isSpread, isWrapping, style, ...props }: RowProps) {
  return (
    <Column
      gap={gap}
      style={[styles.row, isSpread && styles.spread, isWrapping && styles.wrapping, style]}
      {...props}
    />
  );
}

export function Card({ color = 'card', style, ...props }: ColumnProps & { color?: ColorName }) {
  const backgroundColor = useTheme().colors[color];
  return <Column gap="md" style={[styles.card, { backgroundColor }, style]} {...props} />;
}

/** A list row with a divider below it. */
export function Divided({ style, ...props }: ColumnProps) {
  const borderBottomColor = useTheme().colors.divider;
  return <Column style={[styles.divided, { borderBottomColor }, style]} {...props} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  centered: { alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between', flexWrap: 'wrap', rowGap: 0 },
  wrapping: { flexWrap: 'wrap', flexShrink: 1 },
  card: { borderRadius: radius.card, padding: space.lg },
  divided: { borderBottomWidth: 1, paddingVertical: space.md },
});
