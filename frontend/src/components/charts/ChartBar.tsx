import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Row, Text } from '@/components/ui';
import { type ColorName, MIN_TARGET_SIZE, useTheme } from '@/theme';

const BAR_HEIGHT = 14;
const NAME_WIDTH = 114;

type ChartBarProps = { name: string; percent: number; valueLabel: string; color: ColorName };

/** One row of a horizontal bar chart. */
export function ChartBar({ name, percent, valueLabel, color }: ChartBarProps) {
  const { colors, fontScale } = useTheme();
  const bar = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <Row isWrapping style={styles.row}>
      <Text variant="cell" isBold style={{ width: NAME_WIDTH * fontScale }}>
        {name}
      </Text>
      <Row style={styles.measure}>
        <View aria-hidden style={styles.bar}>
          <Svg width="100%" height={BAR_HEIGHT}>
            <Rect {...bar} width="100%" fill={colors.track} />
            <Rect {...bar} width={`${percent}%`} fill={colors[color]} />
          </Svg>
        </View>
        <Text
          variant="cell"
          isBold
          style={[styles.value, { minWidth: MIN_TARGET_SIZE * fontScale }]}
        >
          {valueLabel}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE, alignContent: 'center', rowGap: 0 },
  measure: { flexGrow: 1, flexBasis: 124 },
  bar: { flex: 1, borderRadius: BAR_HEIGHT / 2, overflow: 'hidden' },
  value: { textAlign: 'right' },
});
