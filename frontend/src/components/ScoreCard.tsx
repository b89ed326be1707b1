import { useTranslation } from 'react-i18next';

import type { CatalogSubject } from '@/domain/catalog';
import type { Score } from '@/domain/scores';
import { getFillColor, getSubjectHue, useTheme } from '@/theme';

import {
  Card,
  Column,
  getSubjectIcon,
  Heading,
  IconTile,
  Metrics,
  RingMeter,
  Row,
  Text,
} from './ui';

/** A longer title takes the icon's room and a smaller size. */
const MAX_SHORT_TITLE_LENGTH = 4;

export function Percent({ value, maxScale }: { value: number; maxScale?: number }) {
  return (
    <Text variant="section" maxScale={maxScale}>
      {value}
      <Text variant="tag" maxScale={maxScale}>
        %
      </Text>
    </Text>
  );
}

type ScoreCardProps = { subject: CatalogSubject; title: string; detail: string; score: Score };

/** Heads a subject's or a topic's screen. */
export function ScoreCard({ subject, title, detail, score }: ScoreCardProps) {
  const { t } = useTranslation();
  const { colors, fontScale } = useTheme();
  const hue = getSubjectHue(subject);
  const isShort = title.length * fontScale <= MAX_SHORT_TITLE_LENGTH;
  const { itemCount, correctCount, wrongCount, percent } = score;
  return (
    <Card style={{ backgroundColor: getFillColor(colors[hue]) }}>
      <Row>
        {isShort && <IconTile name={getSubjectIcon(subject)} color={hue} size="medium" />}
        <Column isFlexible>
          <Heading variant={isShort ? 'headline' : 'subhead'}>{title}</Heading>
          <Text variant="detail" color="secondary">
            {detail}
          </Text>
        </Column>
        <RingMeter percent={percent} size={70} color={hue}>
          <Percent value={percent} maxScale={1} />
        </RingMeter>
      </Row>
      <Metrics
        color="background"
        metrics={[
          { label: t('score.correct'), value: correctCount },
          { label: t('score.wrong'), value: wrongCount },
          { label: t('score.remaining'), value: itemCount - correctCount - wrongCount },
        ]}
      />
    </Card>
  );
}
