import { createContext, type ReactNode, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRequiredContext } from '@/lib/useRequiredContext';
import { durationMs, radius, SCREEN_GUTTER, space, useTheme } from '@/theme';

import { Text } from './Text';

const TOAST_DURATION_MS = 4000;
/** Clears a tab bar or a footer button. */
const BOTTOM_OFFSET = 92;

const ToastContext = createContext<((message: string) => void) | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Animated.View
          role="alert"
          entering={FadeIn.duration(durationMs.short)}
          style={[styles.toast, { bottom, backgroundColor: colors.text }]}
        >
          <Text variant="cell" color="background" isBold isCentered>
            {toast.message}
          </Text>
        </Animated.View>
      )}
    </ToastContext>
  );
}

export function useToast() {
  return useRequiredContext(ToastContext, 'ToastContext');
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    marginHorizontal: SCREEN_GUTTER,
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
});
