import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { Activity, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_GUTTER, space } from '@/theme';

/** A screen's body for a list of any length. */
export function ListBody<Item>(props: FlashListProps<Item>) {
  // In a container without size every row measures 0, and the list would render all of them.
  const [isCollapsed, setIsCollapsed] = useState(false);
  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setIsCollapsed(nativeEvent.layout.width === 0)}
    >
      <Activity mode={isCollapsed ? 'hidden' : 'visible'}>
        <FlashList
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          {...props}
        />
      </Activity>
    </View>
  );
}

export function CardSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: space.xxl },
  separator: { height: space.md },
});
