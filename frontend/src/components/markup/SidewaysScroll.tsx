import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';

/** Scrolls content that is wider than the screen, and says so only when it is. */
export function SidewaysScroll({
  isCentered,
  children,
}: {
  isCentered?: boolean;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const isOverflowing = contentWidth > viewportWidth + 1;
  return (
    <View>
      <ScrollView
        horizontal
        bounces={false}
        tabIndex={isOverflowing ? 0 : -1}
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
        contentContainerStyle={[styles.content, isCentered && styles.centered]}
      >
        {children}
      </ScrollView>
      {isOverflowing && (
        <Text variant="detail" color="tertiary" style={styles.hint}>
          {t('markup.scrollHint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  centered: { justifyContent: 'center' },
  hint: { textAlign: 'right' },
});
