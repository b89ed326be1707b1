import { convertMarkupToText } from '@konin-biyori/markup';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Markup } from '@/components/markup/Markup';
import { Column, Icon, Text, Touchable } from '@/components/ui';
import { getFillColor, radius, space, useTheme } from '@/theme';

/** Divides a choice such as `A：減税　B：財政政策`, so that it wraps between its parts. */
const COMBINATION_SEPARATOR = /\u3000(?=[^\s：$*_]{1,6}：)/;

const MARKS = {
  selected: { color: 'accent', icon: null, captionKey: null },
  correct: { color: 'green', icon: 'circle', captionKey: 'quiz.correctAnswer' },
  wrong: { color: 'red', icon: 'close', captionKey: 'quiz.yourAnswer' },
} as const;

type ChoiceProps = {
  text: string;
  position: number;
  isChosen: boolean;
  markName: keyof typeof MARKS | null;
  onPress?: (text: string) => void;
};

function Choice({ text, position, isChosen, markName, onPress }: ChoiceProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const mark = markName && MARKS[markName];
  const markColor = mark && colors[mark.color];
  const caption = mark?.captionKey && t(mark.captionKey);

  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      label={[convertMarkupToText(text), caption].filter(Boolean).join(', ')}
      disabled={!onPress}
      onPress={() => onPress?.(text)}
      style={[
        styles.choice,
        { borderColor: markColor ?? colors.divider },
        markColor !== null && { backgroundColor: getFillColor(markColor) },
      ]}
    >
      <View style={[styles.badge, { backgroundColor: markColor ?? colors.card }]}>
        {mark?.icon ? (
          <Icon name={mark.icon} color="onAccent" size={17} isHeavy />
        ) : (
          <Text variant="cell" color={mark ? 'onAccent' : 'secondary'} maxScale={1.2} isBold>
            {position}
          </Text>
        )}
      </View>
      <View style={styles.parts}>
        {text.split(COMBINATION_SEPARATOR).map((part, index) => (
          <View key={index} style={styles.part}>
            <Markup source={part} variant="choice" />
          </View>
        ))}
      </View>
      {/* The caption sits on the border, so that it never changes the choice's size. */}
      {caption && (
        <View style={[styles.caption, { backgroundColor: colors[mark.color] }]}>
          <Text variant="tab" color="onAccent" maxScale={1.2}>
            {caption}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

type ChoiceListProps = {
  choices: string[];
  chosenChoice: string | null;
  /** Given once the answer is locked. */
  correctChoice?: string;
  onChoose?: (choice: string) => void;
};

export function ChoiceList({ choices, chosenChoice, correctChoice, onChoose }: ChoiceListProps) {
  const isLocked = correctChoice !== undefined;

  function getMarkName(choice: string) {
    if (choice === correctChoice) return 'correct';
    if (choice !== chosenChoice) return null;
    return isLocked ? 'wrong' : 'selected';
  }

  return (
    <Column role="radiogroup" gap="md" style={styles.list}>
      {choices.map((choice, index) => (
        <Choice
          key={choice}
          text={choice}
          position={index + 1}
          isChosen={choice === chosenChoice}
          markName={getMarkName(choice)}
          onPress={isLocked ? undefined : onChoose}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: space.xs },
  choice: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + 2,
    borderWidth: 2,
    borderRadius: radius.control,
  },
  parts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.xxl,
    alignItems: 'baseline',
  },
  part: { flexShrink: 1, maxWidth: '100%' },
  badge: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  caption: {
    position: 'absolute',
    top: -10,
    right: space.md,
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: radius.pill,
  },
});
