import { Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';

import { useTheme } from '@/theme';

import { TabBar } from './TabBar';

/** Cards and charts take horizontal drags, so on iOS only the edge swipe goes back. */
export function RootNavigator() {
  const backgroundColor = useTheme().colors.background;
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        fullScreenGestureEnabled: false,
        contentStyle: { backgroundColor },
      }}
    >
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
    </Stack>
  );
}

export function TabNavigator() {
  const backgroundColor = useTheme().colors.background;
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor } }}
    />
  );
}
