import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { type ColorName, durationMs, radius, useTheme } from '@/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type BarMeterProps = {
  percent: number;
  color?: ColorName;
  isThick?: boolean;
  /** Without a label the bar is decoration for text that gives the same number. */
  label?: string;
};

export function BarMeter({ percent, color = 'accent', isThick, label }: BarMeterProps) {
  const { colors } = useTheme();
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming<`${number}%`>(`${percent}%`, { duration: durationMs.medium }),
  }));
  return (
    <View
      role="progressbar"
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, isThick && styles.thick, { backgroundColor: colors.track }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

type RingMeterProps = {
  percent: number;
  size: number;
  color?: ColorName;
  trackColor?: ColorName;
  children: ReactNode;
};

export function RingMeter({
  percent,
  size,
  color = 'accent',
  trackColor = 'track',
  children,
}: RingMeterProps) {
  const { colors } = useTheme();
  const strokeWidth = Math.round(size / 11);
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;

  const filledFraction = useSharedValue(0);
  useEffect(() => {
    filledFraction.set(withTiming(Math.min(percent, 100) / 100, { duration: durationMs.long }));
  }, [filledFraction, percent]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - filledFraction.get()),
  }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[trackColor]} />
          {percent > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.pill, overflow: 'hidden' },
  thick: { height: 10 },
  fill: { height: '100%', borderRadius: radius.pill },
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
