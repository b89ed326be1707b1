import { StyleSheet } from 'react-native';

import { calculatePercent } from '@/domain/scores';
import { space } from '@/theme';

import { Column, Heading, RingMeter, Text } from './ui';

type ResultHeadingProps = {
  score: number;
  maxScore: number;
  unit: string;
  title: string;
  detail: string;
};

/** The score ring and headline of a quiz's or a mock exam's result. */
export function ResultHeading({ score, maxScore, unit, title, detail }: ResultHeadingProps) {
  return (
    <Column gap="lg" isCentered style={styles.heading}>
      <Column accessible role="img" aria-label={`${score} / ${maxScore} ${unit}`}>
        <RingMeter percent={calculatePercent(score, maxScore)} size={164}>
          <Text variant={score < 100 ? 'display' : 'headline'} maxScale={1}>
            {score}
            <Text variant="label" color="tertiary" maxScale={1}>{` / ${maxScore}`}</Text>
          </Text>
          <Text variant="detail" color="tertiary" maxScale={1}>
            {unit}
          </Text>
        </RingMeter>
      </Column>
      <Column>
        <Heading variant="headline" maxScale={1.1} isCentered>
          {title}
        </Heading>
        <Text variant="detail" color="tertiary" isCentered>
          {detail}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.xxl } });
