import { clamp, uniq } from 'es-toolkit';
import { useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';

import { type ColorName, FONT_FAMILY, getFontStyle, useTheme } from '@/theme';

const HEIGHT = 132;
const MARGIN = { top: 10, right: 8, bottom: 24, left: 32 };

type LineChartProps = {
  /** What a screen reader says about the whole chart, and about the selected point. */
  label: string;
  selectionLabel: string;
  points: { axisLabel: string; value: number }[];
  /** The values that get a grid line, ascending. The last is the top of the chart. */
  gridValues: number[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  color?: ColorName;
};

/** Touching the chart, or adjusting it with a screen reader, selects a point. */
export function LineChart({
  label,
  selectionLabel,
  points,
  gridValues,
  selectedIndex,
  onSelect,
  color = 'accent',
}: LineChartProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const lastIndex = points.length - 1;
  const stepWidth = Math.max(0, width - MARGIN.left - MARGIN.right) / Math.max(1, lastIndex);
  const baseY = HEIGHT - MARGIN.bottom;
  const getX = (index: number) => MARGIN.left + index * stepWidth;
  const getY = (value: number) => baseY - (value / (gridValues.at(-1) ?? 1)) * (baseY - MARGIN.top);
  const linePath = `M${points.map(({ value }, index) => `${getX(index)} ${getY(value)}`).join('L')}`;
  const axisFont = {
    fontFamily: FONT_FAMILY.regular,
    fontSize: getFontStyle('tab', 1).fontSize,
    fill: colors.tertiary,
  };

  const selectIndex = (index: number) => onSelect(clamp(index, 0, lastIndex));
  const selectTouched = ({ nativeEvent }: GestureResponderEvent) =>
    selectIndex(Math.round((nativeEvent.locationX - MARGIN.left) / stepWidth));

  function getLabelAnchor(index: number) {
    if (index === 0) return 'start';
    return index === lastIndex ? 'end' : 'middle';
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={lastIndex}
      aria-valuenow={selectedIndex}
      aria-valuetext={selectionLabel}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouched}
      onResponderMove={selectTouched}
      style={styles.chart}
    >
      <Svg width={width} height={HEIGHT}>
        {gridValues.map((value) => (
          <G key={value}>
            <Line
              x1={MARGIN.left}
              x2={width - MARGIN.right}
              y1={getY(value)}
              y2={getY(value)}
              stroke={colors.track}
            />
            <SvgText x={MARGIN.left - 8} y={getY(value) + 4} textAnchor="end" {...axisFont}>
              {String(value)}
            </SvgText>
          </G>
        ))}
        {uniq([0, Math.floor(lastIndex / 2), lastIndex]).map((index) => (
          <SvgText
            key={index}
            x={getX(index)}
            y={HEIGHT - 4}
            textAnchor={getLabelAnchor(index)}
            {...axisFont}
          >
            {points[index]?.axisLabel}
          </SvgText>
        ))}
        <Path d={`${linePath}V${baseY}H${MARGIN.left}Z`} fill={colors[color]} fillOpacity={0.14} />
        <Path
          d={linePath}
          fill="none"
          stroke={colors[color]}
          strokeWidth={2.2}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        <Line
          x1={getX(selectedIndex)}
          x2={getX(selectedIndex)}
          y1={MARGIN.top}
          y2={baseY}
          stroke={colors[color]}
          strokeDasharray="2 4"
        />
        <Circle
          cx={getX(selectedIndex)}
          cy={getY(points[selectedIndex]?.value ?? 0)}
          r={5.5}
          fill={colors[color]}
          stroke={colors.card}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT, pointerEvents: 'box-only' } });
