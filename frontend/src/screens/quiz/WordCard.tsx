import type { Word } from '@konin-biyori/api-contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  interpolateColor,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { BookmarkButton } from '@/components/BookmarkButton';
import { Column, Row, Tag, Text, Touchable } from '@/components/ui';
import { Headword, PronunciationButton, WordMeaning } from '@/components/WordDetails';
import { durationMs, radius, SCREEN_GUTTER, space, useTheme } from '@/theme';

const MARK_DRAG_DISTANCE = 90;
const DRAG_ACTIVATION_DISTANCE = 14;
const TILT_DEGREES_PER_POINT = 0.04;

type WordCardProps = {
  word: Word;
  caption: string;
  isRevealed: boolean;
  onReveal: () => void;
  onMark: (isKnown: boolean) => void;
};

/** A tap flips the card. A swipe marks it: right for known, left for unknown. */
export function WordCard({ word, caption, isRevealed, onReveal, onMark }: WordCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dragX = useSharedValue(0);
  const flipDegrees = useSharedValue(0);

  useEffect(() => {
    if (isRevealed) {
      flipDegrees.set(
        withSequence(
          withTiming(-80, { duration: 0 }),
          withTiming(0, { duration: durationMs.medium }),
        ),
      );
    }
  }, [flipDegrees, isRevealed]);

  const swipe = Gesture.Pan()
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onChange(({ translationX }) => dragX.set(translationX))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) > MARK_DRAG_DISTANCE) {
        scheduleOnRN(onMark, translationX > 0);
      } else dragX.set(withSpring(0));
    });

  const cardStyle = useAnimatedStyle(() => ({
    borderColor: interpolateColor(
      dragX.get(),
      [-MARK_DRAG_DISTANCE, 0, MARK_DRAG_DISTANCE],
      [colors.amber, colors.divider, colors.green],
    ),
    transform: [
      { perspective: 1200 },
      { translateX: dragX.get() },
      { rotateZ: `${dragX.get() * TILT_DEGREES_PER_POINT}deg` },
      { rotateY: `${flipDegrees.get()}deg` },
    ],
  }));

  return (
    <View style={styles.deck}>
      <View style={[styles.nextCard, { backgroundColor: colors.divider }]} />
      {/* On iOS a view that turns in 3D cuts through its siblings unless it has its own parent. */}
      <Column isFlexible collapsable={false}>
        <GestureDetector gesture={swipe} touchAction="pan-y">
          <Animated.View style={[styles.card, { backgroundColor: colors.raised }, cardStyle]}>
            <Row isSpread style={styles.cardHeader}>
              <Tag label={caption} />
              <BookmarkButton itemId={word.id} />
            </Row>
            <ScrollView bounces={false} contentContainerStyle={styles.content}>
              {!isRevealed && (
                <Touchable
                  label={t('words.tapToReveal')}
                  onPress={onReveal}
                  style={StyleSheet.absoluteFill}
                />
              )}
              <Column style={styles.front}>
                <Headword word={word} />
              </Column>
              <PronunciationButton word={word} />
              <Column style={styles.back}>
                {isRevealed ? (
                  <WordMeaning word={word} />
                ) : (
                  <Text aria-hidden color="tertiary" isCentered>
                    {t('words.tapToReveal')}
                  </Text>
                )}
              </Column>
            </ScrollView>
          </Animated.View>
        </GestureDetector>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  deck: { flex: 1, maxHeight: 720, paddingHorizontal: SCREEN_GUTTER, paddingBottom: space.xl },
  nextCard: {
    position: 'absolute',
    left: SCREEN_GUTTER * 2,
    right: SCREEN_GUTTER * 2,
    bottom: space.sm,
    height: 80,
    borderRadius: radius.card,
  },
  card: { flex: 1, borderWidth: 2, borderRadius: radius.sheet },
  cardHeader: {
    flexWrap: 'nowrap',
    paddingTop: space.md,
    paddingLeft: space.xl,
    paddingRight: space.md,
  },
  content: { flexGrow: 1, alignItems: 'center', gap: space.md, padding: space.lg },
  front: { flexGrow: 1, justifyContent: 'flex-end', pointerEvents: 'none' },
  back: {
    flexGrow: 1,
    minHeight: 210,
    alignSelf: 'stretch',
    paddingTop: space.md,
    pointerEvents: 'none',
  },
});
