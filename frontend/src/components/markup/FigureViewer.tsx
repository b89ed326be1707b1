import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { IconButton, Row, Screen, Text } from '@/components/ui';
import { space, useTheme } from '@/theme';

const MAX_ZOOM = 5;
const BUTTON_ZOOM = 2.2;

type FigureViewerProps = { uri: string; alt: string; onClose: () => void };

/** A figure on the whole screen, with pinch zoom. */
export function FigureViewer({ uri, alt, onClose }: FigureViewerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const animationType = useTheme().isMotionReduced ? 'none' : 'fade';
  const zoom = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function clampOffset(x: number, y: number) {
    'worklet';
    const overflow = (zoom.get() - 1) / 2;
    return {
      x: clamp(x, -width * overflow, width * overflow),
      y: clamp(y, -height * overflow, height * overflow),
    };
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) =>
      zoom.set(clamp(zoom.get() * scaleChange, 1, MAX_ZOOM)),
    ),
    Gesture.Pan().onChange(({ changeX, changeY }) =>
      offset.set(clampOffset(offset.get().x + changeX, offset.get().y + changeY)),
    ),
  );
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get().x, offset.get().y);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom.get() }] };
  });

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={alt}
      animationType={animationType}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <Screen
          header={
            <Row isSpread>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              <IconButton
                icon="zoom"
                label={t('markup.toggleZoom')}
                onPress={() => zoom.set(withTiming(zoom.get() > 1 ? 1 : BUTTON_ZOOM))}
              />
            </Row>
          }
          footer={
            <Text variant="detail" color="tertiary" isCentered>
              {t('markup.zoomHint')}
            </Text>
          }
        >
          <GestureDetector gesture={gesture}>
            <View collapsable={false} style={styles.viewport}>
              <Animated.View style={[styles.fill, zoomStyle]}>
                <Image
                  source={{ uri }}
                  alt={alt}
                  accessibilityLabel={alt}
                  contentFit="contain"
                  allowDownscaling={false}
                  tintColor={colors.text}
                  style={styles.fill}
                />
              </Animated.View>
            </View>
          </GestureDetector>
        </Screen>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', padding: space.sm },
  fill: { flex: 1 },
});
