import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { durationMs, MAX_CONTENT_WIDTH, radius, SCREEN_GUTTER, space, useTheme } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { Column } from './Layout';
import { Heading, Text } from './Text';

const CLOSE_DRAG_DISTANCE = 80;
const SPRING = { duration: durationMs.medium, dampingRatio: 1 };

type SheetProps = { isOpen: boolean; title: string; onClose: () => void; children?: ReactNode };

function SheetPanel({ title, onClose, children }: Omit<SheetProps, 'isOpen'>) {
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + space.md;
  const offsetY = useSharedValue(useWindowDimensions().height / 2);
  useEffect(() => offsetY.set(withSpring(0, SPRING)), [offsetY]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  const drag = Gesture.Pan()
    .onChange(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > CLOSE_DRAG_DISTANCE) scheduleOnRN(onClose);
      else offsetY.set(withSpring(0, SPRING));
    });

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.panel, { backgroundColor: colors.raised, paddingBottom }, slideStyle]}
    >
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={styles.header}>
          <View style={[styles.handle, { backgroundColor: colors.track }]} />
          <Heading variant="subhead">{title}</Heading>
        </View>
      </GestureDetector>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </Animated.View>
  );
}

export function Sheet({ isOpen, ...props }: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const animationType = useTheme().isMotionReduced ? 'none' : 'fade';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isOpen}
      aria-label={props.title}
      animationType={animationType}
      onRequestClose={props.onClose}
    >
      <GestureHandlerRootView style={[styles.overlay, { backgroundColor: colors.scrim }]}>
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          onPress={props.onClose}
          style={StyleSheet.absoluteFill}
        />
        <SheetPanel {...props} />
      </GestureHandlerRootView>
    </Modal>
  );
}

type ConfirmSheetProps = SheetProps & {
  message: string;
  actions: ButtonProps[];
  cancelLabel?: string;
};

export function ConfirmSheet({
  message,
  actions,
  cancelLabel,
  children,
  ...props
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...props}>
      <Text color="secondary">{message}</Text>
      {children}
      <Column gap="sm">
        {actions.map((action) => (
          <Button key={action.label} {...action} />
        ))}
        <Button variant="quiet" label={cancelLabel ?? t('common.cancel')} onPress={props.onClose} />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  panel: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: '88%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: { gap: space.lg, paddingHorizontal: SCREEN_GUTTER, paddingVertical: space.md },
  handle: { alignSelf: 'center', width: 40, height: 5, borderRadius: radius.pill },
  content: { gap: space.lg, paddingHorizontal: SCREEN_GUTTER },
});
