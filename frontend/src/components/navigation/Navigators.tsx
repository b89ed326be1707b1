import { Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';

import { useTheme } from '@/theme';

import { TabBar } from './TabBar';

export function RootNavigator() {
  const backgroundColor = useTheme().colors.background;
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
      {/* A swipe across the screen marks a word card, so only the edge swipe goes back. */}
      <Stack.Screen name="quiz/[sessionKey]" options={{ fullScreenGestureEnabled: false }} />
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
