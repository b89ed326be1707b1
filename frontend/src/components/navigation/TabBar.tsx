import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { MAX_CONTENT_WIDTH, space, useTheme } from '@/theme';

const TABS = [
  { routeName: 'index', icon: 'book', titleKey: 'tabs.study' },
  { routeName: 'review', icon: 'review', titleKey: 'tabs.review' },
  { routeName: 'progress', icon: 'chart', titleKey: 'tabs.progress' },
  { routeName: 'settings', icon: 'settings', titleKey: 'tabs.settings' },
] as const;

function TabBarMaterial() {
  const { colors, scheme } = useTheme();
  if (Platform.OS !== 'ios') {
    return <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.raised }]} />;
  }
  if (isLiquidGlassAvailable()) {
    return <GlassView colorScheme={scheme} style={StyleSheet.absoluteFill} />;
  }
  return <BlurView tint={scheme} style={StyleSheet.absoluteFill} />;
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { borderTopColor: colors.divider, paddingBottom: insets.bottom }]}>
      <TabBarMaterial />
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, icon, titleKey }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? 'indigo' : 'tertiary';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              label={t(titleKey)}
              isSelection
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <Icon name={icon} color={color} size={24} />
              <Text variant="tab" color={color} maxScale={1.3}>
                {t(titleKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
});
