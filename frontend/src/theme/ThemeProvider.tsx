import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, type ReactNode, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, useColorScheme, useWindowDimensions } from 'react-native';

import { useRequiredContext } from '@/lib/useRequiredContext';
import { usePreference } from '@/store/StoresContext';

import { type Colors, darkColors, lightColors } from './colors';

const TEXT_SIZE_SCALES = { standard: 1, large: 1.2, larger: 1.5, largest: 2 };
const MAX_FONT_SCALE = 2;

type Theme = {
  scheme: 'light' | 'dark';
  colors: Colors;
  /** The system's text size times the app's own setting. */
  fontScale: number;
  /** Reanimated follows this setting by itself; other animations check it. */
  isMotionReduced: boolean;
};

const ThemeContext = createContext<Theme | null>(null);

function useIsMotionReduced(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}

export function ThemeProvider({ children }: { children: ReactNode }) {
  const preference = usePreference('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const colors = scheme === 'dark' ? darkColors : lightColors;
  const textSizeScale = TEXT_SIZE_SCALES[usePreference('textSize')];
  const fontScale = Math.min(useWindowDimensions().fontScale * textSizeScale, MAX_FONT_SCALE);
  const isMotionReduced = useIsMotionReduced();
  const theme = useMemo(
    () => ({ scheme, colors, fontScale, isMotionReduced }),
    [scheme, colors, fontScale, isMotionReduced],
  );

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeContext');
}
