import { createContext, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

import { ScrollBody } from './Screen';

/** A field calls this with its offset in the form when it gains focus. */
export const RevealFieldContext = createContext<((offsetY: number) => void) | null>(null);

/** A screen's body for text fields. It scrolls the focused field clear of the keyboard. */
export function FormBody({ children }: { children: ReactNode }) {
  const scrollView = useRef<ScrollView>(null);
  const focusedOffsetY = useRef(0);

  const revealField = useCallback((offsetY: number) => {
    focusedOffsetY.current = offsetY;
    if (Keyboard.isVisible()) scrollView.current?.scrollTo({ y: offsetY });
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      revealField(focusedOffsetY.current),
    );
    return () => subscription.remove();
  }, [revealField]);

  return (
    <RevealFieldContext value={revealField}>
      <ScrollBody ref={scrollView}>{children}</ScrollBody>
    </RevealFieldContext>
  );
}
