import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useHaptics } from '@/hooks/useHaptics';
import { useTapGuard } from '@/hooks/useTapGuard';
import { useStores } from '@/store/StoresContext';

export type TouchableProps = Omit<PressableProps, 'onPress' | 'style'> & {
  /** What a screen reader announces. */
  label: string;
  onPress: () => void;
  /** A selection gives a haptic tick, and may be followed by another tap at once. */
  isSelection?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control. It ignores the second tap of a double tap. */
export function Touchable({ label, onPress, isSelection, style, ...props }: TouchableProps) {
  const { clock } = useStores().services;
  const tapGuard = useTapGuard();
  const playHaptic = useHaptics();

  function handlePress({ nativeEvent }: GestureResponderEvent) {
    const tap = { time: clock.getNow(), x: nativeEvent.pageX, y: nativeEvent.pageY };
    if (tapGuard.isSecondTap(tap)) return;
    if (isSelection) playHaptic('selection');
    else tapGuard.recordTap(tap);
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] } });
