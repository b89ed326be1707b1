import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { navigateBack } from '@/lib/navigation';
import { MAX_CONTENT_WIDTH, SCREEN_GUTTER, space, useTheme } from '@/theme';

import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Heading } from './Text';

type ScreenProps = {
  header?: ReactNode;
  /** Stays under the thumb, clear of the home bar and the keyboard. */
  footer?: ReactNode;
  /** On a tab, the tab bar covers the bottom inset. */
  isTab?: boolean;
  children: ReactNode;
};

export function Screen({ header, footer, isTab, children }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.screen, safeArea, { backgroundColor: colors.background }]}>
      <KeyboardAvoidingView behavior="padding" enabled={!isTab} style={styles.column}>
        {header && (
          <Column gap="md" style={styles.bar}>
            {header}
          </Column>
        )}
        <Column isFlexible>{children}</Column>
        {footer && (
          <Column gap="sm" style={styles.bar}>
            {footer}
          </Column>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

type TopBarProps = { title?: string; icon?: 'back' | 'close'; children?: ReactNode };

export function TopBar({ title, icon = 'back', children }: TopBarProps) {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <IconButton icon={icon} label={t(`common.${icon}`)} onPress={navigateBack} />
      {title !== undefined && (
        <Heading maxScale={1.3} numberOfLines={2} style={styles.title}>
          {title}
        </Heading>
      )}
      {children}
    </Row>
  );
}

export function ScrollBody(props: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  bar: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: space.md },
  title: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: space.xxl,
  },
});
