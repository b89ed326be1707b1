import { StyleSheet, View } from 'react-native';

import { getFillColor, type Hue, radius, space, useTheme } from '@/theme';

import { Text } from './Text';

export function Tag({ label, hue = 'indigo' }: { label: string; hue?: Hue }) {
  const backgroundColor = getFillColor(useTheme().colors[hue]);
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      <Text variant="tag" color={hue}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    borderRadius: radius.tile,
    paddingHorizontal: space.sm + 2,
    paddingVertical: 2,
  },
});
